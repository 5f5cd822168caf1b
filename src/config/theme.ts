const lightColors = {
  background: '#F6F7F9',
  card: '#FFFFFF',
  muted: '#ECEEF2',
  border: '#E5E7EB',
  foreground: '#18181B',
  'muted-foreground': '#62626B',
  accent: '#0A66C2',
  'accent-muted': '#E3EFFB',
  'accent-foreground': '#FFFFFF',
  danger: '#C9281C',
  'danger-muted': '#FDECEA',
  warning: '#8A4B00',
  'warning-muted': '#FFF3DC',
  success: '#067647',
  favorite: '#F5A524',
  violet: '#7C4DDB',
  'switch-track': '#C9CCD3',
} as const;

export type ColorToken = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';
export type Palette = Record<ColorToken, `#${string}`>;

/** The one colour table for Tailwind, navigation, icons, the splash screen and both widgets. */
export const PALETTES: Record<ColorScheme, Palette> = {
  light: lightColors,
  dark: {
    background: '#09090B',
    card: '#18181B',
    muted: '#27272A',
    border: '#27272A',
    foreground: '#FAFAFA',
    'muted-foreground': '#A1A1AA',
    accent: '#60A8E5',
    'accent-muted': '#12283D',
    'accent-foreground': '#09090B',
    danger: '#FF6B61',
    'danger-muted': '#3A1714',
    warning: '#FCD34D',
    'warning-muted': '#33260A',
    success: '#4ADE80',
    favorite: '#FBBF24',
    violet: '#B197FC',
    'switch-track': '#3F3F46',
  },
};

/** White letters have a contrast of at least 4.5:1 on each. */
export const LOGO_TILE_COLORS = [
  '#C62828',
  '#1565C0',
  '#37474F',
  '#BF5000',
  '#2E7D32',
  '#00796B',
  '#6A3DC4',
  '#AD1457',
  '#283593',
];

/** The fonts are embedded in the build. iOS finds each by its PostScript name, and Android by its file name. */
export const FONTS =
  process.env.EXPO_OS === 'ios'
    ? { regular: 'DMSans-Regular', medium: 'DMSans-Medium', bold: 'DMSans-Bold', black: 'DMSans-Black' }
    : { regular: 'DMSans_400Regular', medium: 'DMSans_500Medium', bold: 'DMSans_700Bold', black: 'DMSans_900Black' };

export const TEXT_STYLES = {
  screenTitle: { fontFamily: FONTS.black, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  featured: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25 },
  headline: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  metadataBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  sectionLabel: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SCREEN_MARGIN = 16;
export const SPLIT_VIEW_MIN_WIDTH = 768;
