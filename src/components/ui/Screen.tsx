import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';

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

interface TabHeaderProps {
  title: string;
  /** A second word of the title, in the accent colour. */
  accentTitle?: string;
  subtitle: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, accentTitle, subtitle, children }: TabHeaderProps) {
  return (
    <View className="pb-2 pl-5 pr-4 pt-3">
      {typeof subtitle === 'string' ? <HeaderSubtitle>{subtitle}</HeaderSubtitle> : subtitle}
      <View className="min-h-11 flex-row items-center gap-2">
        <AppText role="heading" variant="screenTitle" numberOfLines={1} maxFontSizeMultiplier={1} className="flex-1">
          {title}
          {accentTitle && (
            <AppText variant="screenTitle" tone="accent" maxFontSizeMultiplier={1}>
              {` ${accentTitle}`}
            </AppText>
          )}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function HeaderSubtitle({ children }: { children: string }) {
  return (
    <AppText variant="secondary" tone="muted-foreground" numberOfLines={1} className="shrink">
      {children}
    </AppText>
  );
}

export function BackButton({ isClose = false }: { isClose?: boolean }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? XIcon : ChevronLeftIcon}
      label={isClose ? 'Kapat' : 'Geri'}
      onPress={() => navigation.goBack()}
    />
  );
}

export function StackHeader({ title, isModal, action }: { title?: string; isModal?: boolean; action?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <BackButton isClose={isModal} />
      <View className="flex-1 items-center">
        {title && (
          <AppText role="heading" variant="featured" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        )}
      </View>
      {action ?? <View className="w-11" />}
    </View>
  );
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
