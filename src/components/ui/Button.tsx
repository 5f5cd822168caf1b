import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', tone: 'accent-foreground' },
  tinted: { backgroundClass: 'bg-accent-muted', tone: 'accent' },
  danger: { backgroundClass: 'bg-danger-muted', tone: 'danger' },
  plain: { backgroundClass: '', tone: 'muted-foreground' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({ label, onPress, icon, variant = 'primary', isCompact = false, isBusy = false }: ButtonProps) {
  const { backgroundClass, tone } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      disabled={isBusy}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        isCompact ? 'min-h-11 px-4' : 'min-h-[50px] px-6',
        backgroundClass,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-label="Yükleniyor" size={18} color={palette[tone]} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={tone} />
      )}
      <AppText variant={isCompact ? 'label' : 'headline'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
