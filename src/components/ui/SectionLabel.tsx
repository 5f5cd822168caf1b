import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** `children` is typed in capitals: textTransform turns "i" into "I" on iOS. */
export function SectionLabel({ children, icon }: { children: string; icon?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1.5 px-1 pb-2 pt-3">
      {icon}
      <AppText role="heading" variant="sectionLabel" tone="muted-foreground">
        {children}
      </AppText>
    </View>
  );
}
