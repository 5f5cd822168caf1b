import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { cssInterop } from 'nativewind';
import { memo } from 'react';
import type { ColorToken } from '../../config/theme';

interface GlyphProps extends LucideProps {
  icon: LucideIcon;
  isFilled: boolean;
}

function Glyph({ icon: Shape, isFilled, color = 'currentColor', size, style }: GlyphProps) {
  return <Shape size={size} color={color} fill={isFilled ? color : 'none'} style={style} />;
}

// A text colour class becomes the `color` prop.
cssInterop(Glyph, { className: { target: 'style', nativeStyleToProp: { color: true } } });

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorToken;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({ icon, size = 20, tone = 'foreground', isFilled = false }: IconProps) {
  return <Glyph icon={icon} size={size} isFilled={isFilled} className={`text-${tone}`} />;
});
