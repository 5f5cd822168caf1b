import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { type Sheet, SheetContext, type SheetControls } from '../../hooks/useSheet';
import { BottomSheet } from './BottomSheet';

/** The sheet is a view, not a Modal: iOS cannot present the share sheet while a Modal is being dismissed. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const controls = useMemo(
    (): SheetControls => ({
      openSheet: (newSheet) => {
        Keyboard.dismiss();
        setSheet(newSheet);
      },
      closeSheet: () => setSheet(null),
    }),
    [],
  );

  return (
    <SheetContext value={controls}>
      <View className="flex-1" collapsable={false} aria-hidden={sheet !== null}>
        {children}
      </View>
      {sheet && <BottomSheet sheet={sheet} onClose={controls.closeSheet} />}
    </SheetContext>
  );
}
