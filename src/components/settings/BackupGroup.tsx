import { useState } from 'react';
import { describeBackupError } from '../../config/strings/messages';
import { getBackupFileName, readBackupFile, serializeBackup } from '../../domain/backupFile';
import { useAppState, useServices } from '../../hooks/useAppContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useSheet } from '../../hooks/useSheet';
import { formatDateAndTime } from '../../utils/dateFormat';
import { Group } from '../ui/Group';
import { DownloadIcon, UploadIcon } from '../ui/icons';
import { MenuRow } from '../ui/MenuRow';
import { SheetButtons } from '../ui/SheetButtons';
import { RestorePreview } from './RestorePreview';

export function BackupGroup() {
  const { backupFiles } = useServices();
  const { userData } = useAppState();
  const { openSheet } = useSheet();
  const runExternalAction = useExternalAction();
  const [isBusy, setIsBusy] = useState(false);

  /** Android rejects a second share sheet or picker while one is open. */
  async function runExclusively(runAction: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await runExternalAction(runAction);
    setIsBusy(false);
  }

  function exportBackup(): Promise<void> {
    return backupFiles.shareFile(getBackupFileName(Date.now()), serializeBackup(userData.getState(), Date.now()));
  }

  async function pickBackup(): Promise<void> {
    const file = await backupFiles.pickFile();
    if (!file) return;
    const result = await readBackupFile(file);
    if ('backup' in result) {
      const { backup } = result;
      const subtitle = backup.exportedAt ? `${formatDateAndTime(backup.exportedAt)} tarihli yedek` : undefined;
      openSheet({ title: 'Yedeği geri yükle', subtitle, content: <RestorePreview backup={backup} /> });
    } else {
      const subtitle = describeBackupError(result.error, result.invalidField);
      openSheet({ title: 'Yedek açılamadı', subtitle, content: <SheetButtons closeLabel="Tamam" /> });
    }
  }

  return (
    <Group label="YEDEK">
      <MenuRow
        icon={UploadIcon}
        title="Yedekle"
        description="Favoriler, gazeteler ve ayarlar"
        isDisabled={isBusy}
        onPress={() => runExclusively(exportBackup)}
      />
      <MenuRow
        icon={DownloadIcon}
        tone="violet"
        title="Yedekten geri yükle"
        isDisabled={isBusy}
        onPress={() => runExclusively(pickBackup)}
      />
    </Group>
  );
}
