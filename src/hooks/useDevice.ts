import { useStore } from 'zustand';
import { useAppState } from './useAppContext';

export function useIsOnline(): boolean {
  return useStore(useAppState().network, ({ isOnline }) => isOnline);
}

/** Renders again only when the text that `formatTime` returns changes. */
export function useClockText(formatTime: (now: number) => string): string {
  return useStore(useAppState().clock, ({ now }) => formatTime(now));
}
