import { createFakeInternet } from './fakeInternet';
import { createFakeStorage } from './fakeStorage';
import { createNumberedItems } from './feeds';
import { CATALOG_URL, SAME_MANIFEST } from './manifests';

export function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeWidgets() {
  const widgets = {
    thumbnails: new Set(),
    snapshot: null,
    listThumbnails: () => [...widgets.thumbnails],
    saveThumbnail: jest.fn(async (_imageUrl, fileName) => void widgets.thumbnails.add(fileName)),
    deleteThumbnail: (fileName) => widgets.thumbnails.delete(fileName),
    showSnapshot: async (snapshot) => void (widgets.snapshot = snapshot),
  };
  return widgets;
}

/** A phone whose storage outlives a launch. Each feed starts with four items: "Alfa 1" is the newest of all. */
export function createFakeDevice(manifest = SAME_MANIFEST) {
  let networkStatus = { isOnline: true, isCellular: false };
  let isInForeground = true;
  const networkEvents = createEmitter();
  const lifecycleEvents = createEmitter();
  const internet = createFakeInternet(() => networkStatus.isOnline);

  manifest.sources.forEach(({ id, name }, index) => internet.setFeed(id, createNumberedItems(name, 4, 5 + index)));
  internet.setRoute(CATALOG_URL, { body: JSON.stringify(manifest) });

  const services = {
    fetch: internet.fetch,
    storage: createFakeStorage(),
    connectivity: { getStatus: async () => networkStatus, subscribe: networkEvents.subscribe },
    lifecycle: { isInForeground: () => isInForeground, subscribe: lifecycleEvents.subscribe },
    ads: { load: jest.fn(async () => true), show: jest.fn(async () => true) },
    widgets: createFakeWidgets(),
    bundledManifest: manifest,
    buildSettings: {
      appVersion: '1.0.0',
      catalogUrl: CATALOG_URL,
      feedbackEmail: 'destek@yaziyor.example',
      ratingUrl: 'https://magaza.example/yaziyor',
      otherAppsUrl: 'https://magaza.example/gelistirici',
    },
  };

  return {
    services,
    internet,
    storage: services.storage,
    setNetwork(change) {
      networkStatus = { ...networkStatus, ...change };
      networkEvents.emit(networkStatus);
    },
    setForeground(value) {
      isInForeground = value;
      lifecycleEvents.emit(value);
    },
    /** Disconnects the previous launch from the device's events. */
    endProcess() {
      networkEvents.listeners.clear();
      lifecycleEvents.listeners.clear();
    },
    seedUserData: (data) => services.storage.values.set('user-data', JSON.stringify({ version: 1, data })),
  };
}
