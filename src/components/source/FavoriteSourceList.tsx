import { impactAsync, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Pressable } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { useActions, useServices } from '../../hooks/useAppContext';
import type { Source } from '../../types/source';
import { Icon } from '../ui/Icon';
import { GripVerticalIcon } from '../ui/icons';
import { SourceRow } from './SourceRow';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Yukarı taşı' },
  { name: 'moveDown', label: 'Aşağı taşı' },
];

interface FavoriteSourceListProps {
  favorites: Source[];
  /** The enclosing list must not scroll while a handle is pressed, or it would take the touch from the drag. */
  onHandlePressChange: (isPressed: boolean) => void;
}

export function FavoriteSourceList({ favorites: listedFavorites, onHandlePressChange }: FavoriteSourceListProps) {
  // The list flickers unless a drop changes its data at once, and `listedFavorites` follows a moment later.
  const [drop, setDrop] = useState<{ before: Source[]; after: Source[] } | null>(null);
  const favorites = drop?.before === listedFavorites ? drop.after : listedFavorites;
  const { dragActivationDistance } = useServices();
  const { setFavoriteOrder } = useActions();

  function moveFavorite(sourceId: string, targetIndex: number): void {
    const ids = favorites.map(({ id }) => id).filter((id) => id !== sourceId);
    ids.splice(Math.max(0, targetIndex), 0, sourceId);
    setFavoriteOrder(ids);
  }

  function renderFavorite({ item: source, drag, isActive }: RenderItemParams<Source>) {
    const index = favorites.indexOf(source);
    const dragHandle = (
      <Pressable
        role="button"
        aria-label={`${source.name}: sırayı değiştir`}
        accessibilityHint={`${index + 1}. sırada`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveFavorite(source.id, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        onPressIn={() => {
          onHandlePressChange(true);
          drag();
        }}
        onPressOut={() => onHandlePressChange(false)}
        className="h-11 w-11 touch-none items-center justify-center"
      >
        <Icon icon={GripVerticalIcon} tone={isActive ? 'accent' : 'muted-foreground'} />
      </Pressable>
    );
    return (
      <SourceRow
        source={source}
        isFirst={index === 0}
        isLast={index === favorites.length - 1}
        dragHandle={dragHandle}
      />
    );
  }

  return (
    <DraggableFlatList
      testID="favorite-list"
      data={favorites}
      keyExtractor={({ id }) => id}
      renderItem={renderFavorite}
      scrollEnabled={false}
      initialNumToRender={favorites.length}
      keyboardShouldPersistTaps="handled"
      activationDistance={dragActivationDistance}
      onDragBegin={() => void impactAsync()}
      onPlaceholderIndexChange={() => void selectionAsync()}

      onDragEnd={({ data }) => {
        setDrop({ before: listedFavorites, after: data });
        setFavoriteOrder(data.map(({ id }) => id));
      }}
    />
  );
}
