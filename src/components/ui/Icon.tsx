import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorToken } from '../../config/theme';
import { usePalette } from '../../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorToken;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({ icon: Glyph, size = 20, tone = 'foreground', isFilled = false }: IconProps) {
  const color = usePalette()[tone];
  return <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />;
});
