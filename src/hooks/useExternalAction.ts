import { useCallback } from 'react';
import { NOTICES } from '../config/strings/messages';
import { useAppState } from './useAppContext';

/** Returns a function that runs a call into the system, such as sharing, and reports a rejection in a toast. */
export function useExternalAction(): (runAction: () => Promise<unknown>) => Promise<void> {
  const { logError, showNotice } = useAppState();
  return useCallback(
    async (runAction) => {
      try {
        await runAction();
      } catch (error) {
        logError(error);
        showNotice(NOTICES.actionFailed);
      }
    },
    [logError, showNotice],
  );
}
