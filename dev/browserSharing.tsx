import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { create } from 'zustand';

import type { SharingService } from '@/core/sharing';
import { Dialog } from '@/ui/components/Dialog';
import { Text } from '@/ui/components/Text';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const useSharedText = create<{ text: string | null }>(() => ({ text: null }));
const downloadUrls: string[] = [];

/** Displays shared text in a dialog, and downloads the CSV. */
export const browserSharing: SharingService = {
  async shareText(text) {
    useSharedText.setState({ text });
  },

  async shareCsv({ fileName, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    downloadUrls.push(link.href);
  },

  async deleteExportedFiles() {
    for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
  },
};

export function SharedTextDialog(): ReactNode {
  const { text } = useSharedText();
  if (text === null) return null;
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <Dialog
        title="Share list"
        message="On a phone, this text goes to the share sheet."
        closeLabel="Close"
        onClose={() => useSharedText.setState({ text: null })}
      >
        <Text testID="shared-text" selectable>
          {text}
        </Text>
      </Dialog>
    </SafeAreaInsetsContext>
  );
}
