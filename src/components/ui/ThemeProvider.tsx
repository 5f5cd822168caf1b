import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useDeferredValue, useLayoutEffect } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';
import { type ColorScheme, PALETTES } from '../../config/theme';
import { useServices, useSetting } from '../../hooks/useAppContext';
import { ColorSchemeContext } from '../../hooks/useTheme';
import type { ThemePreference } from '../../types/userData';

const THEME_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

function useResolvedScheme(theme: ThemePreference): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}

type ColorSchemeViewProps = Omit<ViewProps, 'style'>;

function ColorSchemeView({ scheme, ...viewProps }: ColorSchemeViewProps & { scheme: ColorScheme }) {
  return (
    <ColorSchemeContext value={scheme}>
      <View {...viewProps} style={THEME_VARIABLES[scheme]} />
    </ColorSchemeContext>
  );
}

/**
 * Colours follow the stored setting directly, so the first frame has the right theme.
 * A change of the setting renders every mounted screen, so it is deferred except inside an ImmediateThemeView.
 */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { setNativeTheme } = useServices();
  const theme = useSetting('theme');
  const scheme = useResolvedScheme(theme);
  const deferredScheme = useResolvedScheme(useDeferredValue(theme));

  useLayoutEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ColorSchemeView testID="theme-root" scheme={deferredScheme} className="flex-1 bg-background">
        {children}
      </ColorSchemeView>
    </>
  );
}

/** Wraps each view that is visible while the reader chooses a theme. */
export function ImmediateThemeView(viewProps: ColorSchemeViewProps) {
  return <ColorSchemeView scheme={useResolvedScheme(useSetting('theme'))} {...viewProps} />;
}
