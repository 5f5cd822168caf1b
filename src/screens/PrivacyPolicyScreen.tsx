import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Group } from '../components/ui/Group';
import { ScrollScreen } from '../components/ui/Screen';
import { PRIVACY_POLICY_SECTIONS } from '../config/strings/privacyPolicy';

export function PrivacyPolicyScreen() {
  return (
    <ScrollScreen title="Gizlilik politikası">
      <Group>
        {PRIVACY_POLICY_SECTIONS.map(({ heading, text }) => (
          <View key={heading} className="gap-1.5 p-4">
            <AppText role="heading" variant="headline">
              {heading}
            </AppText>
            <AppText tone="muted-foreground">{text}</AppText>
          </View>
        ))}
      </Group>
    </ScrollScreen>
  );
}
