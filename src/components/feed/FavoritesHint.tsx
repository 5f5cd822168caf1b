import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useActions } from '../../hooks/useAppContext';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { StarIcon, XIcon } from '../ui/icons';

export function FavoritesHint() {
  const navigation = useNavigation();
  const { dismissFavoritesHint } = useActions();
  return (
    <View className="mb-2.5 flex-row rounded-card bg-accent-muted p-1">
      <View className="flex-1 items-start p-2.5">
        <AppText variant="headline">Önce sizin gazeteleriniz</AppText>
        <AppText variant="secondary" tone="muted-foreground" className="mb-3 mt-1">
          Favorilerinizin haberleri akışın ve ana ekran aracının en üstünde görünür.
        </AppText>
        <Button
          icon={StarIcon}
          label="Favorilerinizi seçin"
          isCompact
          onPress={() => navigation.navigate('Tabs', { screen: 'SourceList' })}
        />
      </View>
      <IconButton
        icon={XIcon}
        label="Öneriyi kapat"
        variant="plain"
        tone="muted-foreground"
        onPress={dismissFavoritesHint}
      />
    </View>
  );
}
