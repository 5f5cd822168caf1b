import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageRecord } from './storageRecord';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface PersistedStore<State> extends ReadonlyStore<State> {
  hydrate(): Promise<void>;
  /** Applies the change at once and resolves with whether it was saved. An unsaved change goes with the next write. */
  update(getChange: (state: State) => Partial<State>): Promise<boolean>;
}

/**
 * zustand's `persist` middleware is not used: it writes before hydration and after a failed read,
 * and both overwrite stored data with defaults.
 */
export function createPersistedStore<State extends object>(
  record: StorageRecord<State>,
  initialState: State,
  onError: (error: unknown) => void,
): PersistedStore<State> {
  const { getState, getInitialState, setState, subscribe } = createStore(() => initialState);
  const enqueueWrite = pLimit(1);
  let savedState: State | null = null;

  async function hydrate(): Promise<void> {
    try {
      setState(await record.read(), true);
      savedState = getState();
    } catch (error) {
      onError(error);
    }
  }

  async function writeLatestState(): Promise<boolean> {
    const state = getState();
    try {
      if (savedState === null) throw new Error('Write refused: the stored value has not been read');
      if (state !== savedState) await record.write(state);
      savedState = state;
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }

  function update(getChange: (state: State) => Partial<State>): Promise<boolean> {
    setState(getChange);
    return enqueueWrite(writeLatestState);
  }

  return { getState, getInitialState, subscribe, hydrate, update };
}
