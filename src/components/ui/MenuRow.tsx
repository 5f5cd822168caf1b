import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ColorToken } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';

const ROW_CLASS = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';

interface RowContentProps {
  icon: LucideIcon;
  tone?: ColorToken;
  title: string;
  description?: string;
}

function RowContent({ icon, tone = 'accent', title, description }: RowContentProps) {
  return (
    <>
      <View className="h-9 w-9 items-center justify-center">
        <View className={`absolute inset-0 rounded-full opacity-[0.13] bg-${tone}`} />
        <Icon icon={icon} size={18} tone={tone} />
      </View>
      <View className="flex-1">
        <AppText variant="rowTitle">{title}</AppText>
        {description && (
          <AppText variant="secondary" tone="muted-foreground">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

interface MenuRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function MenuRow({ onPress, isDisabled, accessory, ...content }: MenuRowProps) {
  return (
    <Pressable role="button" disabled={isDisabled} onPress={onPress} className={`${ROW_CLASS} active:bg-muted`}>
      <RowContent {...content} />
      {accessory === undefined ? <Icon icon={ChevronRightIcon} size={18} tone="muted-foreground" /> : accessory}
    </Pressable>
  );
}

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 140;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) }],
  }));
  return (
    <View className={`h-[31px] w-[51px] rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-switch-track'}`}>
      <Animated.View style={[{ width: 27, height: 27, borderRadius: 14, backgroundColor: '#FFFFFF' }, thumbStyle]} />
    </View>
  );
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContentProps & { value: boolean; onChange: (value: boolean) => void }) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`${ROW_CLASS} active:bg-muted`}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={value} />
    </Pressable>
  );
}
