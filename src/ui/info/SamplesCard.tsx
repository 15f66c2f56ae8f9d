import type { ReactNode } from 'react';

import { useSamples } from '@/hooks/useSamples';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { TitledCard } from '@/ui/components/Card';
import { Text } from '@/ui/components/Text';

const copy = strings.samples;

export function SamplesCard(): ReactNode {
  const { hasSamples, loadSamples, removeSamples } = useSamples();
  return (
    <TitledCard title={copy.title}>
      <Text>{copy.message}</Text>
      <Button label={copy.load} variant="secondary" disabled={hasSamples} onPress={loadSamples} />
      <Button
        label={copy.remove}
        variant="secondary"
        disabled={!hasSamples}
        onPress={removeSamples}
      />
    </TitledCard>
  );
}
