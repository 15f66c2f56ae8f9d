import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '@/core/sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const systemSharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file stays until the next launch: the receiving app can read it after the sheet closes.
  async shareCsv({ fileName, content }) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true, intermediates: true });
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async deleteExportedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
