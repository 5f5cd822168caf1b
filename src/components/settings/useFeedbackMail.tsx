import { buildFeedbackMail } from '../../domain/feedbackMail';
import { useAppState, useServices } from '../../hooks/useAppContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../ui/AppText';
import { SheetButtons } from '../ui/SheetButtons';

/** Returns a function that opens the mail composer, or null in a build without a feedback address. */
export function useFeedbackMail(): ((requestedSourceName?: string) => Promise<void>) | null {
  const { buildSettings, composeMail } = useServices();
  const { diagnostics } = useAppState();
  const { openSheet } = useSheet();
  const runExternalAction = useExternalAction();
  const { feedbackEmail: recipient, appVersion } = buildSettings;
  if (recipient === null) return null;

  const addressSheet = {
    title: 'E-posta hesabı bulunamadı',
    subtitle: 'Bize şu adresten yazabilirsiniz:',
    content: (
      <>
        <AppText selectable variant="headline" className="rounded-2xl bg-muted p-4 text-center">
          {recipient}
        </AppText>
        <SheetButtons closeLabel="Tamam" />
      </>
    ),
  };

  return (requestedSourceName = '') =>
    runExternalAction(async () => {
      // The log is empty without the diagnostics consent.
      const draft = buildFeedbackMail({
        recipient,
        appVersion,
        requestedSourceName,
        diagnostics: diagnostics.getState().entries,
      });
      if (!(await composeMail(draft))) openSheet(addressSheet);
    });
}
