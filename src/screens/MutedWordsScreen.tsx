import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Group } from '../components/ui/Group';
import { IconButton } from '../components/ui/IconButton';
import { PlusIcon, VolumeXIcon, XIcon } from '../components/ui/icons';
import { ScrollScreen } from '../components/ui/Screen';
import { StatusView } from '../components/ui/StatusView';
import { TextField } from '../components/ui/TextField';
import { createMuteMatcher, validateMutedWord } from '../domain/mutedWords';
import { useActions, useUserData } from '../hooks/useAppContext';
import { useStoredItems } from '../hooks/useHeadlines';
import type { FeedItem } from '../types/feed';

function MutedWordRow({ word, storedItems }: { word: string; storedItems: FeedItem[] }) {
  const { removeMutedWord } = useActions();
  const hiddenCount = useMemo(
    () => storedItems.map(({ title }) => title).filter(createMuteMatcher([word])).length,
    [storedItems, word],
  );
  return (
    <View className="min-h-[60px] flex-row items-center py-2 pl-3.5 pr-1">
      <View className="flex-1">
        <AppText variant="headline">{word}</AppText>
        <AppText variant="secondary" tone="muted-foreground">
          {hiddenCount > 0 ? `Şu an ${hiddenCount} başlığı gizliyor` : 'Şu an hiçbir başlığı gizlemiyor'}
        </AppText>
      </View>
      <IconButton
        icon={XIcon}
        label={`${word}: listeden çıkar`}
        variant="plain"
        tone="muted-foreground"
        onPress={() => removeMutedWord(word)}
      />
    </View>
  );
}

export function MutedWordsScreen() {
  const { addMutedWord } = useActions();
  const mutedWords = useUserData((userData) => userData.mutedWords);
  const storedItems = useStoredItems();
  const [typedWord, setTypedWord] = useState('');
  const [error, setError] = useState<string>();

  function changeWord(word: string): void {
    setTypedWord(word);
    setError(undefined);
  }

  function submitWord(): void {
    const validationError = validateMutedWord(typedWord, mutedWords);
    if (validationError) return setError(validationError);
    addMutedWord(typedWord);
    changeWord('');
  }

  return (
    <ScrollScreen title="Sessize alınanlar">
      <TextField
        label="Kelime veya ifade"
        placeholder="Örneğin transfer"
        value={typedWord}
        error={error}
        onChangeText={changeWord}
        onSubmitEditing={submitWord}
        autoCapitalize="none"
        enterKeyHint="done"
        trailing={<IconButton icon={PlusIcon} label="Sessize al" variant="plain" tone="accent" onPress={submitWord} />}
      />
      <AppText variant="secondary" tone="muted-foreground" className="px-1 py-2">
        Ek almış hâlleri de gizlenir: “deprem” yazarsanız “depremde” geçen başlıklar da görünmez.
      </AppText>
      {mutedWords.length === 0 ? (
        <StatusView
          icon={VolumeXIcon}
          title="Sessize alınan kelime yok"
          description="Görmek istemediğiniz konuları akıştan, Öne Çıkanlar’dan ve ana ekran aracından gizleyin."
        />
      ) : (
        <Group label="KELİMELER">
          {mutedWords.map((word) => (
            <MutedWordRow key={word} word={word} storedItems={storedItems} />
          ))}
        </Group>
      )}
    </ScrollScreen>
  );
}
