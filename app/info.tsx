import type { ReactNode } from 'react';

import { strings } from '@/i18n/strings';
import { useServices } from '@/providers/ServicesContext';
import { TitledCard } from '@/ui/components/Card';
import { Screen } from '@/ui/components/Screen';
import { ScrollColumn } from '@/ui/components/ScrollColumn';
import { Text } from '@/ui/components/Text';
import { ValueRow } from '@/ui/components/ValueRow';
import { EraseCard } from '@/ui/info/EraseCard';
import { SamplesCard } from '@/ui/info/SamplesCard';

const copy = strings.info;

export default function InfoRoute(): ReactNode {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScrollColumn>
        <TitledCard title={copy.about}>
          <ValueRow label={copy.app} value={strings.common.appName} />
          <ValueRow label={copy.version} value={appVersion} />
        </TitledCard>
        <TitledCard title={copy.privacy}>
          <Text>{copy.offline}</Text>
          <Text color="muted">{copy.backup}</Text>
        </TitledCard>
        <TitledCard title={copy.beforeBuying}>
          <Text>{strings.reference.labelAdvice}</Text>
          <Text color="muted">{copy.referenceAdvice}</Text>
        </TitledCard>
        <SamplesCard />
        <EraseCard />
      </ScrollColumn>
    </Screen>
  );
}
