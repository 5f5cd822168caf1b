import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import type { ReadonlyStore } from '../store/persistence/persistedStore';

/**
 * Like `useStore`, but a change renders as a transition: in slices, and after the control that caused it.
 * A screen without focus ignores changes and catches up when it regains it.
 * Lists read their data this way. `selectSlice` must be stable.
 */
export function useDeferredStore<State, Slice>(
  store: ReadonlyStore<State>,
  selectSlice: (state: State) => Slice,
): Slice {
  const [slice, setSlice] = useState(() => selectSlice(store.getState()));
  useFocusEffect(
    useCallback(() => {
      setSlice(selectSlice(store.getState()));
      return store.subscribe((state, previous) => {
        if (selectSlice(state) !== selectSlice(previous)) startTransition(() => setSlice(selectSlice(state)));
      });
    }, [store, selectSlice]),
  );
  return slice;
}
