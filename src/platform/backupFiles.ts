import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFiles } from '../types/services';

/** Where the iPad's share popover points: the middle of the list pane. */
const POPOVER_ANCHOR = { x: 180, y: 400, width: 1, height: 1 };

export const backupFiles: BackupFiles = {
  // The file stays in the cache directory: the receiving app can read it after the sheet closes.
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Yedeği kaydet',
      anchor: POPOVER_ANCHOR,
    });
  },

  // Android's file providers often do not label .json as JSON, so every type is selectable.
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },
};
