import { View } from 'react-native';
import { NOTICES } from '../../config/strings/messages';
import { useActions, useAppState } from '../../hooks/useAppContext';
import type { Backup, RestoreMode } from '../../types/backup';
import { AppText } from '../ui/AppText';
import { SheetButtons } from '../ui/SheetButtons';

export function RestorePreview({ backup }: { backup: Backup }) {
  const { restoreBackup } = useActions();
  const { showNotice } = useAppState();
  const counts = [
    { label: 'favori', count: backup.favorites.length },
    { label: 'eklenen gazete', count: backup.customSources.length },
    { label: 'okuma sayacı', count: Object.keys(backup.readCounts).length },
  ];
  const extraCounts = [
    { label: 'kaydedilen haber', count: backup.bookmarks.length },
    { label: 'sessize alınan kelime', count: backup.mutedWords.length },
    { label: 'gizlenen gazete', count: backup.hiddenSourceIds.length },
  ].filter(({ count }) => count > 0);

  async function applyBackup(mode: RestoreMode): Promise<void> {
    showNotice((await restoreBackup(backup, mode)) ? NOTICES.restoreSucceeded : NOTICES.restoreFailed);
  }

  return (
    <>
      <View className="flex-row gap-2">
        {counts.map(({ label, count }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${count} ${label}`}
            className="flex-1 items-center rounded-2xl bg-muted px-1 py-3.5"
          >
            <AppText variant="title">{count}</AppText>
            <AppText variant="secondary" tone="muted-foreground" className="text-center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="secondary" tone="muted-foreground" className="mb-1">
        {extraCounts.length > 0 && `Ayrıca ${extraCounts.map(({ label, count }) => `${count} ${label}`).join(', ')}. `}
        Birleştirmek hiçbir şeyi silmez. Yerine koymak, şu anki favorilerinizi, gazetelerinizi ve kaydettiğiniz
        haberleri yedektekilerle değiştirir.
      </AppText>
      <SheetButtons
        buttons={[
          { label: 'Mevcut ayarlarla birleştir', onPress: () => applyBackup('merge') },
          { label: 'Mevcut ayarların yerine koy', variant: 'danger', onPress: () => applyBackup('replace') },
        ]}
      />
    </>
  );
}
