import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSamples } from '@/hooks/useSamples';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';

export function NoSpares(): ReactNode {
  const { loadSamples } = useSamples();
  return (
    <EmptyState icon="package-variant" {...strings.noSpares}>
      <Button label={strings.common.addSpare} onPress={() => router.navigate('/spare/new')} />
      <Button
        label={strings.common.browseReference}
        variant="secondary"
        onPress={() => router.navigate('/reference')}
      />
      <Button label={strings.samples.load} variant="plain" onPress={loadSamples} />
    </EmptyState>
  );
}
