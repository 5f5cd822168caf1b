import { createContext, useContext } from 'react';
import { type ColorScheme, type Palette, PALETTES } from '../config/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useActiveColorScheme = () => useContext(ColorSchemeContext);

/** For props that take a colour value. Views and text use Tailwind classes. */
export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
