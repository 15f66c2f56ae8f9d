import { useMemo } from 'react';

import { computeMetrics, type Metrics } from '@/core/metrics';
import { buildRunList } from '@/core/runList';
import type { Spare } from '@/core/spare';
import { useSpares } from '@/hooks/useSpares';
import { useToday } from '@/hooks/useToday';

interface Dashboard {
  hasSpares: boolean;
  metrics: Metrics;
  runList: readonly Spare[];
}

export function useDashboard(): Dashboard {
  const spares = useSpares();
  const today = useToday();
  return useMemo(
    () => ({
      hasSpares: spares.length > 0,
      metrics: computeMetrics(spares, today),
      runList: buildRunList(spares, today),
    }),
    [spares, today],
  );
}
