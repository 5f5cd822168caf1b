import { ExpandingQuestion } from '../components/settings/ExpandingQuestion';
import { useFeedbackMail } from '../components/settings/useFeedbackMail';
import { Button } from '../components/ui/Button';
import { Group } from '../components/ui/Group';
import { MailIcon } from '../components/ui/icons';
import { ScrollScreen } from '../components/ui/Screen';
import { HELP_SECTIONS } from '../config/strings/help';

export function HelpTopicsScreen() {
  const sendFeedback = useFeedbackMail();
  return (
    <ScrollScreen title="Yardım">
      {HELP_SECTIONS.map(({ label, topics }) => (
        <Group key={label} label={label}>
          {topics.map((topic) => (
            <ExpandingQuestion key={topic.question} {...topic} />
          ))}
        </Group>
      ))}
      {sendFeedback && <Button icon={MailIcon} label="Bize yazın" variant="tinted" onPress={() => sendFeedback()} />}
    </ScrollScreen>
  );
}
