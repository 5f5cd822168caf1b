import type { StoreServices } from '../../types/services';
import type { AppState } from '../appState';
import type { SnapshotPublisher } from './snapshotPublisher';
import type { SourceFetcher } from './sourceFetcher';

export interface RefreshContext {
  state: AppState;
  services: StoreServices;
  fetcher: SourceFetcher;
  publisher: SnapshotPublisher;
  updateWidgets: () => Promise<void>;
}
