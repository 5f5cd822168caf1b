import type { Config } from 'tailwindcss';
import { PALETTES } from './src/config/theme';

const COLOR_TOKENS = Object.keys(PALETTES.light);

/** Each of these plugins declares custom properties on every element, which slows style recalculation. */
const DISABLED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/{standIns,widgetGallery}/*.tsx'],
  // Components build these class names from a token.
  safelist: COLOR_TOKENS.flatMap((token) => [`text-${token}`, `bg-${token}`]),
  darkMode: 'class',
  // React Native views need no CSS reset.
  corePlugins: { preflight: false, ...Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])) },

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeProvider sets these variables.
      colors: Object.fromEntries(COLOR_TOKENS.map((token) => [token, `var(--${token})`])),
      borderRadius: { card: '20px', thumbnail: '14px' },
    },
  },
} satisfies Config;
