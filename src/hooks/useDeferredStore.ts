import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import type { ReadonlyStore } from '../store/persistence/persistedStore';

/**
 * Like `useStore`, but a change renders as a transition: in slices, and after the control that caused it.
 * A screen without focus ignores changes. Lists read their data this way. `selectSlice` must be stable.
 */
export function useDeferredStore<State, Slice>(
  store: ReadonlyStore<State>,
  selectSlice: (state: State) => Slice,
): Slice {
  const [slice, setSlice] = useState(() => selectSlice(store.getState()));

  // Catching up during the render keeps the outdated list from showing for a frame.
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused) setSlice(selectSlice(store.getState()));
  }

  useEffect(() => {
    if (!isFocused) return;
    const updateSlice = () => startTransition(() => setSlice(selectSlice(store.getState())));
    updateSlice();
    return store.subscribe((state, previous) => {
      if (selectSlice(state) !== selectSlice(previous)) updateSlice();
    });
  }, [isFocused, store, selectSlice]);
  return slice;
}
