import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Group } from '../components/ui/Group';
import { CircleCheckIcon, TrashIcon } from '../components/ui/icons';
import { ScrollScreen } from '../components/ui/Screen';
import { StatusView } from '../components/ui/StatusView';
import { useActions, useAppState } from '../hooks/useAppContext';
import { formatDateAndTime } from '../utils/dateFormat';

export function DiagnosticsLogScreen() {
  const { entries } = useStore(useAppState().diagnostics);
  const { clearDiagnostics } = useActions();

  return (
    <ScrollScreen title="Hata kayıtları">
      {entries.length === 0 ? (
        <StatusView
          icon={CircleCheckIcon}
          title="Kayıtlı hata yok"
          description="Ulaşılamayan gazeteler ve uygulama hataları burada listelenir."
        />
      ) : (
        <>
          <Button icon={TrashIcon} label="Kayıtları sil" variant="danger" isCompact onPress={clearDiagnostics} />
          <Group label={`${entries.length} KAYIT`}>
            {entries.map(({ loggedAt, subject, message }, index) => (
              <View key={index} accessible className="gap-0.5 p-3.5">
                <AppText variant="label">{subject}</AppText>
                <AppText variant="secondary">{message}</AppText>
                <AppText variant="metadata" tone="muted-foreground">
                  {formatDateAndTime(loggedAt)}
                </AppText>
              </View>
            ))}
          </Group>
        </>
      )}
    </ScrollScreen>
  );
}
