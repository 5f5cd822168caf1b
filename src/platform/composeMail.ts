import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { toMailtoUrl } from '../domain/feedbackMail';
import type { MailDraft } from '../types/services';

/** The iOS composer needs an Apple Mail account. A mailto: link also reaches other mail apps. */
export async function composeMail(draft: MailDraft): Promise<boolean> {
  try {
    if (await isAvailableAsync())
      await composeAsync({ recipients: [draft.recipient], subject: draft.subject, body: draft.body });
    else await openURL(toMailtoUrl(draft));
    return true;
  } catch {
    return false;
  }
}
