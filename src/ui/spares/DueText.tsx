import type { ReactNode } from 'react';

import type { CalendarDate } from '@/core/calendar';
import { getSchedule, isMissingDate, type DueState } from '@/core/schedule';
import type { Spare } from '@/core/spare';
import { useToday } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';
import { Text } from '@/ui/components/Text';
import type { Tone } from '@/ui/theme';

const TONE_BY_STATE: Record<DueState, Tone> = {
  none: 'accent',
  upcoming: 'muted',
  dueWeek: 'warning',
  overdue: 'danger',
};

export function formatDueText(spare: Spare, today: CalendarDate): string | null {
  if (isMissingDate(spare)) return strings.schedule.missingDate;
  const { daysUntilDue } = getSchedule(spare, today);
  return daysUntilDue === null ? null : strings.schedule.formatCountdown(daysUntilDue);
}

export function DueText({ spare }: { spare: Spare }): ReactNode {
  const today = useToday();
  const text = formatDueText(spare, today);
  if (text === null) return null;

  const tone = spare.archived ? 'muted' : TONE_BY_STATE[getSchedule(spare, today).dueState];
  return (
    <Text variant={tone === 'muted' ? 'caption' : 'captionStrong'} color={tone}>
      {text}
    </Text>
  );
}
