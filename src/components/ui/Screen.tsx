import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../config/theme';
import { StackHeader } from './ScreenHeaders';

export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}

/** The content padding of a scrolling screen. Inside the tabs, the tab bar already covers the home indicator. */
export function useContentPadding(isInTabs = false) {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN + (isInTabs ? 0 : insets.bottom) };
}

/** A pushed screen with a title and scrolling content. */
export function ScrollScreen({ title, children }: { title: string; children: ReactNode }) {
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentPadding, { flexGrow: 1 }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
