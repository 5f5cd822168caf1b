import { clsx } from 'clsx';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorToken, TEXT_STYLES, type TextVariant } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { TEXT_SCALES, type TextScale } from '../../types/userData';

/** The system's largest accessibility sizes would leave a card one word per line. */
export const MAX_FONT_SIZE_MULTIPLIER = 1.6;

function createTextStyles(scale: TextScale): Record<string, TextStyle> {
  const entries = Object.entries(TEXT_STYLES).map(([variant, style]): [string, TextStyle] => [
    variant,
    { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale },
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** Built once, because NativeWind resolves a text's styles again whenever its `style` is a new object. */
const STYLES_BY_SCALE = new Map(TEXT_SCALES.map((scale) => [scale, createTextStyles(scale)]));

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorToken;
}

function getTextProps(
  { variant = 'body', tone = 'foreground', className, style, ...props }: AppTextProps,
  scale: TextScale,
): TextProps {
  const variantStyle = STYLES_BY_SCALE.get(scale)?.[variant];
  return {
    maxFontSizeMultiplier: MAX_FONT_SIZE_MULTIPLIER,
    className: clsx(`text-${tone}`, className),
    style: style ? [variantStyle, style] : variantStyle,
    ...props,
  };
}

export function AppText(props: AppTextProps) {
  return <Text {...getTextProps(props, 1)} />;
}

/** Text that follows the reader's list text size. */
export function ListText(props: AppTextProps) {
  return <Text {...getTextProps(props, useDisplay().textScale)} />;
}
