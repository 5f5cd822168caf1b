import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { SPLIT_VIEW_MIN_WIDTH } from '../config/theme';
import { canLoadPhotos } from '../store/selectors';
import { useAppState, useSetting } from './useAppContext';

export function useIsOnline(): boolean {
  return useStore(useAppState().network, ({ isOnline }) => isOnline);
}

export function useCanLoadPhotos(): boolean {
  const photosOnWifiOnly = useSetting('photosOnWifiOnly');
  return useStore(useAppState().network, (network) => canLoadPhotos({ photosOnWifiOnly }, network));
}

export function useIsSplitView(): boolean {
  return useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH;
}

/** Renders again only when the text that `formatTime` returns changes. */
export function useClockText(formatTime: (now: number) => string): string {
  return useStore(useAppState().clock, ({ now }) => formatTime(now));
}
