import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { SPLIT_VIEW_MIN_WIDTH } from '../../config/theme';
import { useAppState, useSetting } from '../../hooks/useAppContext';
import { type Display, DisplayContext } from '../../hooks/useDisplay';
import { canLoadPhotos as selectCanLoadPhotos } from '../../store/selectors';

export function DisplayProvider({ children }: { children: ReactNode }) {
  // Deferred, so that the slider moves before every list has rendered at the new size.
  const textScale = useDeferredValue(useSetting('textScale'));
  const photosOnWifiOnly = useSetting('photosOnWifiOnly');
  const canLoadPhotos = useStore(useAppState().network, (network) =>
    selectCanLoadPhotos({ photosOnWifiOnly }, network),
  );
  const isSplitView = useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH;
  const display = useMemo(
    (): Display => ({ textScale, canLoadPhotos, isSplitView }),
    [textScale, canLoadPhotos, isSplitView],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}
