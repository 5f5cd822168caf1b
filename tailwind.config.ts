import type { Config } from 'tailwindcss';
import { PALETTES } from './src/config/theme';

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/{standIns,widgetGallery}/*.tsx'],
  darkMode: 'class',
  // React Native views need no CSS reset.
  corePlugins: { preflight: false },

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeProvider sets these variables.
      colors: Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
      borderRadius: { card: '20px', thumbnail: '14px' },
    },
  },
} satisfies Config;
