import { orderFeedItems } from '../../src/domain/feedOrder';
import { createAppStores } from '../../src/store/createAppStores';
import { getFeedFilter } from '../../src/store/selectors';
import { getTitles } from '../fakes/feeds';
import { advanceTime } from './fakeClock';

export async function hydrateStores(device) {
  device.endProcess();
  const stores = createAppStores(device.services);
  await stores.hydrate();
  return stores;
}

/** Launches the app without its UI, and lets every request without a delay finish. Needs the fake clock. */
export async function launchStores(device) {
  const stores = await hydrateStores(device);
  stores.startSession();
  await advanceTime();
  return stores;
}

export async function pullToRefresh(stores, durationMs = 0) {
  stores.actions.refreshFeeds('manual');
  await advanceTime(durationMs);
}

export const getFeedItems = ({ state }) => orderFeedItems(state.feedSnapshot.getState(), getFeedFilter(state));
export const getFeedTitles = (stores) => getTitles(getFeedItems(stores));
export const getUserData = ({ state }) => state.userData.getState();
export const getSourceNames = ({ state }) => state.sourceIndex.getState().sources.map(({ name }) => name);
