import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';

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
