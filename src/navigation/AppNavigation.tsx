import { DefaultTheme, NavigationContainer, type Theme, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { PALETTES } from '../config/theme';
import { useActiveColorScheme } from '../hooks/useTheme';
import type { StackParamList } from '../types/navigation';
import { SplitView } from './SplitView';
import { StackNavigator } from './StackNavigator';
import { useArticleRoute } from './useArticleRoute';
import { useDeepLinks } from './useDeepLinks';

const DOCUMENT_TITLE_OPTIONS = { enabled: false };

export function AppNavigation() {
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(isReady ? navigationRef : null);
  useArticleRoute(isReady ? navigationRef : null);

  const scheme = useActiveColorScheme();
  const theme = useMemo((): Theme => {
    const { accent, background, card, foreground, border, danger } = PALETTES[scheme];
    const colors = { primary: accent, background, card, text: foreground, border, notification: danger };
    return { dark: scheme === 'dark', colors, fonts: DefaultTheme.fonts };
  }, [scheme]);

  return (
    <SplitView>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        documentTitle={DOCUMENT_TITLE_OPTIONS}
        onReady={() => setIsReady(true)}
      >
        <StackNavigator />
      </NavigationContainer>
    </SplitView>
  );
}
