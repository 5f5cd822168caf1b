import { impactAsync, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { useActions, useServices } from '../../hooks/useAppContext';
import type { Source } from '../../types/source';
import { FavoriteSourceRow } from './FavoriteSourceRow';

/** The list does not scroll, so it renders every row in the end. Small batches keep the screen responsive until then. */
const ROWS_PER_BATCH = 4;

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

  function renderFavorite({ item: source, drag, isActive }: RenderItemParams<Source>) {
    const index = favorites.indexOf(source);
    return (
      <FavoriteSourceRow
        source={source}
        index={index}
        previousId={favorites[index - 1]?.id}
        nextId={favorites[index + 1]?.id}
        isDragging={isActive}
        onDragStart={drag}
        onHandlePressChange={onHandlePressChange}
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
      maxToRenderPerBatch={ROWS_PER_BATCH}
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
