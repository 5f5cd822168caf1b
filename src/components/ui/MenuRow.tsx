import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import type { ColorToken } from '../../config/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';

const ROW_CLASS = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';
/** Appended to a hex colour as its alpha channel. */
const TINT_ALPHA = '22';

interface RowContentProps {
  icon: LucideIcon;
  tone?: ColorToken;
  title: string;
  description?: string;
}

function RowContent({ icon, tone = 'accent', title, description }: RowContentProps) {
  const backgroundColor = usePalette()[tone] + TINT_ALPHA;
  return (
    <>
      <View className="h-9 w-9 items-center justify-center rounded-full" style={{ backgroundColor }}>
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

export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContentProps & { value: boolean; onChange: (value: boolean) => void }) {
  const palette = usePalette();
  return (
    <View className={ROW_CLASS}>
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        hitSlop={10}
        trackColor={{ false: palette['switch-track'], true: palette.accent }}
        thumbColor="#FFFFFF"
        ios_backgroundColor={palette['switch-track']}
      />
    </View>
  );
}
