import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '../../config/theme';
import { useSetting } from '../../hooks/useAppContext';

const TONE_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  accent: 'text-accent',
  'accent-foreground': 'text-accent-foreground',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  background: 'text-background',
};

export type TextTone = keyof typeof TONE_CLASSES;

/** The system's largest accessibility sizes would leave a card one word per line. */
export const MAX_FONT_SIZE_MULTIPLIER = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function AppText({ variant = 'body', tone = 'foreground', className, style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      className={clsx(TONE_CLASSES[tone], className)}
      style={[TEXT_STYLES[variant], style]}
      {...props}
    />
  );
}

/** Text that follows the reader's list text size. */
export function ListText({ variant = 'body', style, ...props }: AppTextProps) {
  const textScale = useSetting('textScale');
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <AppText
      variant={variant}
      style={[{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }, style]}
      {...props}
    />
  );
}
