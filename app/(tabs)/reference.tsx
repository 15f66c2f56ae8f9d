import type { ReactNode } from 'react';

import { useReferenceEntries } from '@/hooks/useReference';
import { strings } from '@/i18n/strings';
import { EmptyState } from '@/ui/components/EmptyState';
import { Screen } from '@/ui/components/Screen';
import { ScrollColumn } from '@/ui/components/ScrollColumn';
import { ReferenceBrowser } from '@/ui/reference/ReferenceBrowser';

export default function ReferenceRoute(): ReactNode {
  const entries = useReferenceEntries();
  return (
    <Screen hasTabBar>
      {entries ? (
        <ReferenceBrowser entries={entries} />
      ) : (
        <ScrollColumn>
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={strings.reference.unavailableTitle}
            message={strings.reference.unavailableMessage}
          />
        </ScrollColumn>
      )}
    </Screen>
  );
}
