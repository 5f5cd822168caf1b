import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { DeepLinks } from '../types/services';

/** Android keeps the last link beyond the Activity, so each is cleared or a later launch would reopen it. */
export const deepLinks: DeepLinks = {
  consumeInitialUrl() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
