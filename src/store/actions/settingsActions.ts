import { mergeWithBackup, replaceWithBackup } from '../../domain/backupRestore';
import { getMutedWordKey } from '../../domain/mutedWords';
import { getRecentEntries } from '../../domain/readingSummary';
import type { Backup, RestoreMode } from '../../types/backup';
import type { Consent, Settings } from '../../types/userData';
import { uniqueBy } from '../../utils/collections';
import { normalizeSpacing } from '../../utils/turkishText';
import type { AppState } from '../appState';

export function updateSettings({ userData }: AppState, change: Partial<Settings>): void {
  void userData.update(({ settings }) => ({ settings: { ...settings, ...change } }));
}

function clearDiagnostics({ diagnostics }: AppState): void {
  if (diagnostics.getState().entries.length > 0) void diagnostics.update(() => ({ entries: [] }));
}

/**
 * Deletes each log without consent, and reads older than the summary's period.
 * Also runs at launch, which completes a deletion that the app's exit cut off.
 */
export function deleteUnconsentedData(state: AppState): void {
  const { consent } = state.userData.getState().settings;
  if (!consent.diagnostics) clearDiagnostics(state);
  const { entries } = state.readingLog.getState();
  const retainedEntries = consent.analytics ? getRecentEntries(entries, Date.now()) : [];
  if (retainedEntries.length < entries.length) void state.readingLog.update(() => ({ entries: retainedEntries }));
}

export function createSettingsActions(state: AppState, onRestored: () => void) {
  const { userData } = state;

  function setConsent(purpose: keyof Consent, isGranted: boolean): void {
    updateSettings(state, { consent: { ...userData.getState().settings.consent, [purpose]: isGranted } });
    deleteUnconsentedData(state);
  }

  function addMutedWord(word: string): void {
    void userData.update(({ mutedWords }) => ({
      mutedWords: uniqueBy([normalizeSpacing(word), ...mutedWords], getMutedWordKey),
    }));
  }

  function removeMutedWord(word: string): void {
    void userData.update(({ mutedWords }) => ({ mutedWords: mutedWords.filter((other) => other !== word) }));
  }

  /** All user data is one record, so a restore applies whole. If it cannot be saved, it is rolled back. */
  async function restoreBackup(backup: Backup, mode: RestoreMode): Promise<boolean> {
    const previousData = userData.getState();
    const restoredData =
      mode === 'merge'
        ? mergeWithBackup(previousData, backup, state.catalog.getState().sources)
        : replaceWithBackup(previousData, backup);
    const isSaved = await userData.update(() => restoredData);
    if (!isSaved) await userData.update(() => previousData);
    onRestored();
    return isSaved;
  }

  return {
    updateSettings: (change: Partial<Settings>) => updateSettings(state, change),
    clearDiagnostics: () => clearDiagnostics(state),
    setConsent,
    addMutedWord,
    removeMutedWord,
    restoreBackup,
  };
}
