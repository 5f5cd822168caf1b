import { useEffect } from 'react';
import { useServices } from './useAppContext';

/** Takes over Android's back button while `onPress` is not null. */
export function useBackButton(onPress: (() => void) | null): void {
  const { subscribeToBackButton } = useServices();
  useEffect(() => {
    if (!onPress) return;
    return subscribeToBackButton(() => {
      onPress();
      return true;
    });
  }, [onPress, subscribeToBackButton]);
}
