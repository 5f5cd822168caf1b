import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { Platform, Pressable, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { LayersIcon, NewspaperIcon, SettingsIcon, ZapIcon } from '../components/ui/icons';
import { ImmediateThemeView } from '../components/ui/ThemeProvider';
import type { TabParamList } from '../types/navigation';

const TABS: { name: keyof TabParamList; label: string; icon: LucideIcon }[] = [
  { name: 'BreakingFeed', label: 'Son Dakika', icon: ZapIcon },
  { name: 'TopStories', label: 'Öne Çıkanlar', icon: LayersIcon },
  { name: 'SourceList', label: 'Gazeteler', icon: NewspaperIcon },
  { name: 'AppSettings', label: 'Ayarlar', icon: SettingsIcon },
];

/** iOS has no accessibility trait for the role "tab". */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The default bar draws each icon twice, animates on mount, and renders with the navigator on each theme change. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const activeName = state.routes[state.index]?.name;

  function pressTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== activeName && !defaultPrevented) navigation.navigate(name);
  }

  return (
    <ImmediateThemeView className="border-t border-border bg-card">
      <View role="tablist" className="flex-row" style={{ paddingBottom: insets.bottom }}>
        {TABS.map(({ name, label, icon }) => {
          const tone = name === activeName ? 'accent' : 'muted-foreground';
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={name === activeName}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => pressTab(name)}
              className="h-[57px] flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <Icon icon={icon} size={24} tone={tone} />
              <AppText variant="tabLabel" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </ImmediateThemeView>
  );
}
