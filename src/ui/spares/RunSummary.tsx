import type { ReactNode } from 'react';

import { getRunReason } from '@/core/runList';
import { getSchedule } from '@/core/schedule';
import type { Spare } from '@/core/spare';
import { useToday } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';
import { DueText } from '@/ui/spares/DueText';
import { SpareSummary } from '@/ui/spares/SpareSummary';

/** A spare with its reason for being on the run list. */
export function RunSummary({ spare, children }: { spare: Spare; children?: ReactNode }): ReactNode {
  const today = useToday();
  return (
    <SpareSummary
      spare={spare}
      status={getRunReason(spare, today) ?? 'OK'}
      details={[spare.sizePart, strings.stock.formatOnHand(spare.quantity)]}
    >
      {getSchedule(spare, today).dueState === 'overdue' && <DueText spare={spare} />}
      {children}
    </SpareSummary>
  );
}
