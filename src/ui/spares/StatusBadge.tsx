import type { ReactNode } from 'react';

import type { Spare } from '@/core/spare';
import { getStockStatus } from '@/core/stock';
import { strings } from '@/i18n/strings';
import { Badge } from '@/ui/components/Badge';
import type { Tone } from '@/ui/theme';

export type BadgeStatus = keyof typeof strings.badges;

const TONE_BY_STATUS: Record<BadgeStatus, Tone> = {
  OUT: 'danger',
  OVERDUE: 'danger',
  LOW: 'warning',
  OK: 'muted',
  ARCHIVED: 'muted',
};

export function getBadgeStatus(spare: Spare): BadgeStatus {
  return spare.archived ? 'ARCHIVED' : getStockStatus(spare);
}

export function StatusBadge({ status }: { status: BadgeStatus }): ReactNode {
  return <Badge label={strings.badges[status]} tone={TONE_BY_STATUS[status]} />;
}
