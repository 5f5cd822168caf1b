import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES } from '../../config/theme';
import { useServices, useSetting } from '../../hooks/useAppContext';
import { ColorSchemeContext } from '../../hooks/useTheme';

const THEME_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Colours follow the stored setting directly, so the first frame has the right theme. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { setNativeTheme } = useServices();
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View testID="theme-root" className="flex-1 bg-background" style={THEME_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
