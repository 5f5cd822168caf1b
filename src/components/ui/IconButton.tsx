import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import type { ColorToken } from '../../config/theme';
import { Icon } from './Icon';

const BACKGROUND_CLASSES = { muted: 'bg-muted', accent: 'bg-accent', plain: '' };

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_CLASSES;
  tone?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  tone,
  isFilled,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        BACKGROUND_CLASSES[variant],
        isDisabled && 'opacity-30',
      )}
    >
      <Icon
        icon={icon}
        size={variant === 'plain' ? 22 : 20}
        tone={variant === 'accent' ? 'accent-foreground' : tone}
        isFilled={isFilled}
      />
    </Pressable>
  );
}
