import { startTransition, useEffect, useState } from 'react';
import type { ReadonlyStore } from '../store/persistence/persistedStore';

/**
 * Like `useStore`, but a change renders as a transition: in slices, and after the control that caused it.
 * Lists read their data this way. `selectSlice` must be stable.
 */
export function useDeferredStore<State, Slice>(
  store: ReadonlyStore<State>,
  selectSlice: (state: State) => Slice,
): Slice {
  const [slice, setSlice] = useState(() => selectSlice(store.getState()));
  useEffect(() => {
    const updateSlice = () => startTransition(() => setSlice(selectSlice(store.getState())));
    updateSlice();
    return store.subscribe((state, previous) => {
      if (selectSlice(state) !== selectSlice(previous)) updateSlice();
    });
  }, [store, selectSlice]);
  return slice;
}
