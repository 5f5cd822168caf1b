import { AppState } from 'react-native';
import type { AppLifecycle } from '../types/services';

export const lifecycle: AppLifecycle = {
  // iOS is "inactive" during a launch and under system overlays, and its requests keep running.
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
