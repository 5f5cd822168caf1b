import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useActions, useAppState } from './useAppContext';

export function useIsRefreshing(): boolean {
  return useStore(useAppState().refresh, ({ progress }) => progress !== null);
}

export function useHasRefreshFailed(): boolean {
  return useStore(useAppState().refresh, ({ hasFailed }) => hasFailed);
}

export interface PullToRefresh {
  isSpinnerVisible: boolean;
  startRefresh: () => void;
}

/** Shows the spinner until the promise of `refresh` settles. `refresh` must be stable and must not reject. */
export function usePullToRefresh(refresh: () => Promise<void>): PullToRefresh {
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  const startRefresh = useCallback(() => {
    setIsSpinnerVisible(true);
    void refresh().finally(() => setIsSpinnerVisible(false));
  }, [refresh]);
  return { isSpinnerVisible, startRefresh };
}

/** The spinner ends with the first screen of headlines. The header shows the remaining progress. */
export function useManualFeedRefresh(): PullToRefresh {
  const { refreshFeeds } = useActions();
  return usePullToRefresh(useCallback(() => refreshFeeds('manual').firstScreen, [refreshFeeds]));
}
