import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSchedule, isMissingDate } from '@/core/schedule';
import type { Spare } from '@/core/spare';
import { useToday } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { TitledCard } from '@/ui/components/Card';
import { IconTile } from '@/ui/components/IconTile';
import { Text } from '@/ui/components/Text';
import { ValueRow } from '@/ui/components/ValueRow';
import { getEditorHref } from '@/ui/navigation';
import { CATEGORY_ICONS } from '@/ui/spares/categoryIcons';
import { DueText } from '@/ui/spares/DueText';
import { getBadgeStatus, StatusBadge } from '@/ui/spares/StatusBadge';
import { Stepper } from '@/ui/spares/Stepper';
import { layout } from '@/ui/theme';

const { detail: copy, fields, common } = strings;

export function DetailCards({ spare }: { spare: Spare }): ReactNode {
  return (
    <>
      <View style={layout.row}>
        <IconTile
          name={CATEGORY_ICONS[spare.category]}
          tone={spare.archived ? 'muted' : 'accent'}
          size={52}
        />
        <View style={layout.fill}>
          <Text role="heading" variant="title">
            {spare.name}
          </Text>
          {spare.isSample && (
            <Text variant="caption" color="muted">
              {copy.sample}
            </Text>
          )}
        </View>
      </View>
      {spare.archived && <Text color="muted">{strings.archive.notice}</Text>}

      <TitledCard title={copy.stock} accessory={<StatusBadge status={getBadgeStatus(spare)} />}>
        <View style={layout.spread}>
          <Text color="muted">{copy.onHand}</Text>
          <Stepper spare={spare} />
        </View>
        <ValueRow label={fields.reorderLevel} value={String(spare.reorderLevel)} />
      </TitledCard>

      <ScheduleCard spare={spare} />

      <TitledCard title={copy.details}>
        <ValueRow label={fields.category} value={strings.categories[spare.category]} />
        <ValueRow label={fields.sizePart} value={spare.sizePart || common.notSet} />
        <ValueRow label={fields.location} value={spare.location || common.notSet} />
        <ValueRow label={fields.specNotes} value={spare.specNotes || common.notSet} />
      </TitledCard>
    </>
  );
}

function ScheduleCard({ spare }: { spare: Spare }): ReactNode {
  const { nextDue } = getSchedule(spare, useToday());
  const { intervalMonths, lastReplaced } = spare;
  return (
    <TitledCard title={copy.schedule} accessory={nextDue && <DueText spare={spare} />}>
      <ValueRow
        label={fields.intervalMonths}
        value={strings.schedule.formatInterval(intervalMonths)}
      />
      <ValueRow
        label={fields.lastReplaced}
        value={lastReplaced ? common.formatDate(lastReplaced) : common.notSet}
      />
      {nextDue && <ValueRow label={copy.nextDue} value={common.formatDate(nextDue)} />}
      {isMissingDate(spare) && (
        <Button
          label={strings.schedule.missingDate}
          icon="calendar-blank-outline"
          variant="secondary"
          onPress={() => router.navigate(getEditorHref(spare.id, 'schedule'))}
        />
      )}
    </TitledCard>
  );
}
