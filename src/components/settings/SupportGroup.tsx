import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks/useAppContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { Group } from '../ui/Group';
import { CircleQuestionMarkIcon, LayoutGridIcon, MailIcon, StarIcon } from '../ui/icons';
import { MenuRow } from '../ui/MenuRow';
import { useFeedbackMail } from './useFeedbackMail';

/** A row whose build setting is missing is left out. A production build has them all. */
export function SupportGroup() {
  const navigation = useNavigation();
  const { buildSettings, openExternalUrl } = useServices();
  const { ratingUrl, otherAppsUrl } = buildSettings;
  const sendFeedback = useFeedbackMail();
  const runExternalAction = useExternalAction();
  const openStorePage = (url: string) => runExternalAction(() => openExternalUrl(url));

  return (
    <Group label="DESTEK">
      <MenuRow icon={CircleQuestionMarkIcon} title="Yardım" onPress={() => navigation.navigate('HelpTopics')} />
      {sendFeedback && (
        <MenuRow
          icon={MailIcon}
          tone="success"
          title="Geri bildirim"
          description="Eksik bir gazeteyi isteyin"
          onPress={() => sendFeedback()}
        />
      )}
      {ratingUrl !== null && (
        <MenuRow
          icon={StarIcon}
          tone="warning"
          title="Uygulamayı değerlendirin"
          onPress={() => openStorePage(ratingUrl)}
        />
      )}
      {otherAppsUrl !== null && (
        <MenuRow
          icon={LayoutGridIcon}
          tone="violet"
          title="Diğer uygulamalarımız"
          onPress={() => openStorePage(otherAppsUrl)}
        />
      )}
    </Group>
  );
}
