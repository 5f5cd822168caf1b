import { AppText } from '../components/ui/AppText';
import { Group } from '../components/ui/Group';
import { ActivityIcon, ChartColumnIcon, MegaphoneIcon, ScrollTextIcon } from '../components/ui/icons';
import { MenuRow, SwitchRow } from '../components/ui/MenuRow';
import { ScrollScreen } from '../components/ui/Screen';
import { useActions, useSetting } from '../hooks/useAppContext';
import type { StackScreenProps } from '../types/navigation';

const PURPOSES = [
  {
    purpose: 'analytics',
    icon: ChartColumnIcon,
    tone: 'accent',
    title: 'Kullanım istatistikleri',
    description: 'Okuma özetiniz bu cihazda tutulur',
  },
  {
    purpose: 'diagnostics',
    icon: ActivityIcon,
    tone: 'success',
    title: 'Hata tanılama',
    description: 'Hata kayıtları bu cihazda tutulur',
  },
  {
    purpose: 'personalizedAds',
    icon: MegaphoneIcon,
    tone: 'warning',
    title: 'Kişisel reklamlar',
    description: 'Kapalıyken reklamlar kişiye özel olmaz',
  },
] as const;

export function PrivacyPreferencesScreen({ navigation }: StackScreenProps<'PrivacyPreferences'>) {
  const { setConsent } = useActions();
  const consent = useSetting('consent');

  return (
    <ScrollScreen title="Gizlilik tercihleri">
      <Group>
        {PURPOSES.map(({ purpose, ...row }) => (
          <SwitchRow
            key={purpose}
            {...row}
            value={consent[purpose]}
            onChange={(isGranted) => setConsent(purpose, isGranted)}
          />
        ))}
      </Group>
      <AppText variant="secondary" tone="muted-foreground" className="px-1 pb-2">
        Bir tercihi kapattığınızda uygulamanın o amaçla tuttuğu kayıtlar hemen silinir.
      </AppText>
      {(consent.analytics || consent.diagnostics) && (
        <Group label="BU CİHAZDAKİ KAYITLAR">
          {consent.analytics && (
            <MenuRow
              icon={ChartColumnIcon}
              title="Okuma özetim"
              onPress={() => navigation.navigate('ReadingSummary')}
            />
          )}
          {consent.diagnostics && (
            <MenuRow
              icon={ScrollTextIcon}
              tone="success"
              title="Hata kayıtları"
              onPress={() => navigation.navigate('DiagnosticsLog')}
            />
          )}
        </Group>
      )}
    </ScrollScreen>
  );
}
