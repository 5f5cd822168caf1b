import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useActions, useAppState } from '../hooks/useAppContext';
import { useDisplay } from '../hooks/useDisplay';
import type { StackParamList } from '../types/navigation';

/**
 * The store holds the open article. On a narrow window this hook mirrors it as the Article route,
 * and on a wide one SplitView draws it. `navigation` is null until the container is ready.
 */
export function useArticleRoute(navigation: NavigationContainerRef<StackParamList> | null): void {
  const { closeArticle } = useActions();
  const hasArticle = useStore(useAppState().reader, ({ article }) => article !== null);
  const needsRoute = !useDisplay().isSplitView && hasArticle;

  useEffect(() => {
    if (!navigation) return;
    const hasRoute = () => navigation.getCurrentRoute()?.name === 'Article';
    if (!needsRoute) {
      if (hasRoute()) navigation.goBack();
      return;
    }
    if (!hasRoute()) navigation.navigate('Article');
    // The back gesture and the back button remove the route without going through the store.
    return navigation.addListener('state', () => {
      if (!hasRoute()) closeArticle();
    });
  }, [navigation, needsRoute, closeArticle]);
}
