import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Screen } from '@/ui/components/Screen';
import { ScrollColumn } from '@/ui/components/ScrollColumn';

export function NotFoundScreen({ subject }: { subject: keyof typeof strings.notFound }): ReactNode {
  return (
    <Screen>
      <ScrollColumn>
        <EmptyState icon="help-circle-outline" tone="muted" {...strings.notFound[subject]}>
          <Button label={strings.failures.goToDashboard} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
