import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { AppearanceCard } from '../components/settings/AppearanceCard';
import { BackupGroup } from '../components/settings/BackupGroup';
import { SupportGroup } from '../components/settings/SupportGroup';
import { Group } from '../components/ui/Group';
import { ChartColumnIcon, FileTextIcon, ShieldCheckIcon, VolumeXIcon, WifiIcon } from '../components/ui/icons';
import { MenuRow, SwitchRow } from '../components/ui/MenuRow';
import { Screen, useContentPadding } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/ScreenHeaders';
import { ImmediateThemeView } from '../components/ui/ThemeProvider';
import { useActions, useServices, useSetting, useUserData } from '../hooks/useAppContext';

export function AppSettingsScreen() {
  const navigation = useNavigation();
  const { appVersion } = useServices().buildSettings;
  const { updateSettings } = useActions();
  const photosOnWifiOnly = useSetting('photosOnWifiOnly');
  const mutedWordCount = useUserData(({ mutedWords }) => mutedWords.length);

  return (
    <ImmediateThemeView className="flex-1">
      <Screen>
        <TabHeader title="Ayarlar" subtitle={`Yazıyor ${appVersion}`} />
        <ScrollView contentContainerStyle={useContentPadding(true)}>
          <AppearanceCard />
          <Group label="AKIŞ">
            <MenuRow
              icon={VolumeXIcon}
              tone="danger"
              title="Sessize alınan kelimeler"
              description={mutedWordCount > 0 ? `${mutedWordCount} kelime` : undefined}
              onPress={() => navigation.navigate('MutedWords')}
            />
            <SwitchRow
              icon={WifiIcon}
              title="Fotoğraflar yalnızca Wi-Fi’da"
              description="Mobil veride sadece başlıklar"
              value={photosOnWifiOnly}
              onChange={(value) => updateSettings({ photosOnWifiOnly: value })}
            />
          </Group>
          <BackupGroup />
          <Group label="GİZLİLİK">
            <MenuRow
              icon={ShieldCheckIcon}
              tone="success"
              title="Gizlilik tercihleri"
              onPress={() => navigation.navigate('PrivacyPreferences')}
            />
            <MenuRow
              icon={ChartColumnIcon}
              title="Okuma özetim"
              onPress={() => navigation.navigate('ReadingSummary')}
            />
            <MenuRow
              icon={FileTextIcon}
              tone="warning"
              title="Gizlilik politikası"
              onPress={() => navigation.navigate('PrivacyPolicy')}
            />
          </Group>
          <SupportGroup />
        </ScrollView>
      </Screen>
    </ImmediateThemeView>
  );
}
