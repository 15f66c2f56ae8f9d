import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { strings } from '@/i18n/strings';
import { Screen } from '@/ui/components/Screen';
import { LibraryHeader } from '@/ui/library/LibraryHeader';
import { LibraryList } from '@/ui/library/LibraryList';

export default function LibraryRoute(): ReactNode {
  return (
    <Screen
      hasTabBar
      floatingButton={{
        label: strings.editor.newTitle,
        icon: 'plus',
        onPress: () => router.navigate('/spare/new'),
      }}
    >
      <LibraryHeader />
      <LibraryList />
    </Screen>
  );
}
