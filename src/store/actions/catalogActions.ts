import { fetchCatalogManifest } from '../../api/fetchCatalogManifest';
import { CATALOG_CHECK_INTERVAL_MS } from '../../config/limits';
import { applyCatalogManifest } from '../../domain/catalogUpdate';
import { hasIntervalElapsed } from '../../domain/refreshSchedule';
import type { StoreServices } from '../../types/services';
import { type CatalogManifest, catalogManifestSchema } from '../../types/source';
import type { AppState } from '../appState';

export function createCatalogActions(state: AppState, services: StoreServices) {
  async function applyManifest(manifest: CatalogManifest): Promise<void> {
    const catalog = applyCatalogManifest(state.catalog.getState(), manifest);
    await state.catalog.update(() => catalog);
  }

  /** The version is compared first, so an ordinary launch does not validate the bundled file. */
  async function applyBundledCatalog(): Promise<void> {
    if (services.bundledManifest.version <= state.catalog.getState().version) return;
    await applyManifest(catalogManifestSchema.parse(services.bundledManifest));
  }

  /** Requests the manifest at most once a day. Any failure keeps the current catalog. */
  async function checkRemoteCatalog(): Promise<void> {
    const { catalogUrl } = services.buildSettings;
    const isDue = hasIntervalElapsed(state.catalog.getState().lastCheckedAt, CATALOG_CHECK_INTERVAL_MS, Date.now());
    if (catalogUrl === null || !isDue) return;
    void state.catalog.update(() => ({ lastCheckedAt: Date.now() }));
    try {
      await applyManifest(await fetchCatalogManifest(services.fetch, catalogUrl));
    } catch (error) {
      state.logError(error);
    }
  }

  return { applyBundledCatalog, checkRemoteCatalog };
}
