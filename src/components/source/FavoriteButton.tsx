import { selectionAsync } from 'expo-haptics';
import { useActions, useUserData } from '../../hooks/useAppContext';
import type { Source } from '../../types/source';
import { IconButton } from '../ui/IconButton';
import { StarIcon } from '../ui/icons';

export function FavoriteButton({ source, variant }: { source: Source; variant: 'plain' | 'muted' }) {
  const { toggleFavorite } = useActions();
  const isFavorite = useUserData(({ favoriteIds }) => favoriteIds.includes(source.id));

  function handlePress(): void {
    void selectionAsync();
    toggleFavorite(source.id);
  }

  return (
    <IconButton
      icon={StarIcon}
      label={`${source.name}: ${isFavorite ? 'favorilerden çıkar' : 'favorilere ekle'}`}
      variant={variant}
      tone={isFavorite ? 'favorite' : 'muted-foreground'}
      isFilled={isFavorite}
      onPress={handlePress}
    />
  );
}
