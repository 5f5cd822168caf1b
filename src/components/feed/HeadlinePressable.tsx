import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { impactAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { toHeadline } from '../../domain/feedItems';
import { useActions } from '../../hooks/useAppContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useIsOpen, useIsRead } from '../../hooks/useHeadlines';
import { useSheet } from '../../hooks/useSheet';
import { useSource } from '../../hooks/useSources';
import type { FeedItem } from '../../types/feed';
import { HeadlineMenu } from './HeadlineMenu';

const MENU_ACTION = { name: 'longpress', label: 'Seçenekler' };
const COVERAGE_ACTION = { name: 'coverage', label: 'Kim nasıl yazdı' };

interface HeadlinePressableProps {
  item: FeedItem;
  /** Screen readers cannot reach a button inside this one, so the badge is also an action. */
  onOpenCoverage?: () => void;
  className: string;
  children: ReactNode;
}

/** Opens the article on a press and the headline's menu on a long press. It is marked while open in the split view. */
export function HeadlinePressable({ item, onOpenCoverage, className, children }: HeadlinePressableProps) {
  const navigation = useNavigation();
  const { openHeadline } = useActions();
  const { openSheet } = useSheet();
  const source = useSource(item.sourceId);
  const { isSplitView } = useDisplay();
  const isSelected = useIsOpen(item) && isSplitView;
  const isRead = useIsRead(item);

  function openMenu(): void {
    const headline = toHeadline(item, source);
    const onOpenSource = source && (() => navigation.navigate('SourceDetail', { sourceId: source.id }));
    void impactAsync();
    openSheet({
      title: item.title,
      subtitle: headline.sourceName,
      content: <HeadlineMenu headline={headline} onOpenSource={onOpenSource} />,
    });
  }

  return (
    <Pressable
      role="link"
      testID={isSelected ? 'selected-headline' : 'headline'}
      accessibilityState={{ selected: isSelected }}
      accessibilityHint={isRead ? 'Okundu' : undefined}
      accessibilityActions={onOpenCoverage ? [MENU_ACTION, COVERAGE_ACTION] : [MENU_ACTION]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === MENU_ACTION.name ? openMenu() : onOpenCoverage?.()
      }
      onPress={() => {
        Keyboard.dismiss();
        openHeadline(item);
      }}
      onLongPress={openMenu}
      className={clsx(
        'active:opacity-70',
        isSelected ? 'border-accent bg-accent-muted' : 'border-border bg-card',
        className,
      )}
    >
      {children}
    </Pressable>
  );
}
