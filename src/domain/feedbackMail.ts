import { FEEDBACK_MAIL } from '../config/strings/messages';
import type { MailDraft } from '../types/services';
import type { DiagnosticEntry } from '../types/userData';

/** Some mail apps truncate a long mailto: URL. */
const MAX_ATTACHED_ENTRIES = 20;

interface FeedbackDetails {
  recipient: string;
  appVersion: string;
  requestedSourceName: string;
  /** Newest first. Empty without the diagnostics consent. */
  diagnostics: readonly DiagnosticEntry[];
}

export function buildFeedbackMail({
  recipient,
  appVersion,
  requestedSourceName,
  diagnostics,
}: FeedbackDetails): MailDraft {
  const logLines = diagnostics
    .slice(0, MAX_ATTACHED_ENTRIES)
    .map(({ loggedAt, subject, message }) => `${new Date(loggedAt).toISOString()} ${subject}: ${message}`);
  const logSection = logLines.length > 0 ? ['', FEEDBACK_MAIL.logHeading, ...logLines] : [];
  const body = [FEEDBACK_MAIL.getTemplate(requestedSourceName, appVersion), ...logSection].join('\n');
  return { recipient, subject: FEEDBACK_MAIL.subject, body };
}

export function toMailtoUrl({ recipient, subject, body }: MailDraft): string {
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
