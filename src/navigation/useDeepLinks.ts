import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { parseArticleLink } from '../domain/articleLink';
import { useActions, useServices } from '../hooks/useAppContext';
import { useSheet } from '../hooks/useSheet';
import type { StackParamList } from '../types/navigation';

/** A form stays, so that a link never discards typed text. */
const RETAINED_ROUTE_NAMES = ['Tabs', 'Article', 'SourceForm'];

function showFeedBehindArticle(navigation: NavigationContainerRef<StackParamList>): void {
  const state = navigation.getRootState();
  if (!state) return;
  const routes = state.routes
    .filter(({ name }) => RETAINED_ROUTE_NAMES.includes(name))
    .map((route) => (route.name === 'Tabs' ? { ...route, params: { screen: 'BreakingFeed' } } : route));
  navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
}

/** Opens `app://article?id=` links, at launch and later. `navigation` is null until the container is ready. */
export function useDeepLinks(navigation: NavigationContainerRef<StackParamList> | null): void {
  const { deepLinks } = useServices();
  const { openLinkedHeadline } = useActions();
  const { closeSheet } = useSheet();

  useEffect(() => {
    if (!navigation) return;
    const openUrl = (url: string | null) => {
      const itemId = url === null ? null : parseArticleLink(url);
      if (itemId === null) return;
      closeSheet();
      showFeedBehindArticle(navigation);
      openLinkedHeadline(itemId);
    };
    openUrl(deepLinks.consumeInitialUrl());
    return deepLinks.subscribe(openUrl);
  }, [navigation, deepLinks, openLinkedHeadline, closeSheet]);
}
