import type { ReactNode } from 'react';

import { useDashboard } from '@/hooks/useDashboard';
import { Screen } from '@/ui/components/Screen';
import { ScrollColumn } from '@/ui/components/ScrollColumn';
import { AttentionList } from '@/ui/dashboard/AttentionList';
import { MetricTiles } from '@/ui/dashboard/MetricTiles';
import { NoSpares } from '@/ui/spares/NoSpares';

export default function DashboardRoute(): ReactNode {
  const { hasSpares, metrics, runList } = useDashboard();
  return (
    <Screen hasTabBar>
      <ScrollColumn>
        <MetricTiles metrics={metrics} />
        {hasSpares ? <AttentionList runList={runList} /> : <NoSpares />}
      </ScrollColumn>
    </Screen>
  );
}
