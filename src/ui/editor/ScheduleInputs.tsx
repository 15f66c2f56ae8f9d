import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getToday, isCalendarDate, type CalendarDate } from '@/core/calendar';
import { getSchedule, isMissingDate, type ScheduleFields } from '@/core/schedule';
import { INTERVALS_IN_MONTHS } from '@/core/spare';
import type { SpareForm } from '@/hooks/useSpareForm';
import { useToday } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';
import { useServices } from '@/providers/ServicesContext';
import { useStores } from '@/providers/StoresProvider';
import { Button } from '@/ui/components/Button';
import { ChipGroup } from '@/ui/components/ChipGroup';
import { Field } from '@/ui/components/Field';
import { layout } from '@/ui/theme';

const INTERVAL_OPTIONS = [null, ...INTERVALS_IN_MONTHS];
const { editor: copy, fields } = strings;

export function ScheduleInputs({ form }: { form: SpareForm }): ReactNode {
  const { DateInput } = useServices();
  const { showSnackbar } = useStores().overlayStore.getState();
  const today = useToday();
  const { values, errors, setValue } = form;

  return (
    <>
      <Field label={fields.intervalMonths}>
        <ChipGroup
          label={fields.intervalMonths}
          options={INTERVAL_OPTIONS}
          selected={values.intervalMonths}
          getLabel={strings.schedule.formatInterval}
          onSelect={(months) => setValue('intervalMonths', months)}
        />
      </Field>
      <View style={layout.stack}>
        <Field
          label={fields.lastReplaced}
          error={errors.lastReplaced}
          hint={formatDateHint(values, today)}
        >
          <DateInput
            label={fields.lastReplaced}
            value={values.lastReplaced}
            today={today}
            onChange={(date) => setValue('lastReplaced', date)}
            onError={() => showSnackbar({ message: copy.pickerFailed })}
          />
        </Field>
        <View style={layout.row}>
          <Button
            label={copy.today}
            variant="secondary"
            onPress={() => setValue('lastReplaced', getToday())}
          />
          <Button
            label={copy.clear}
            variant="plain"
            disabled={values.lastReplaced === null}
            onPress={() => setValue('lastReplaced', null)}
          />
        </View>
      </View>
    </>
  );
}

function formatDateHint(values: ScheduleFields, today: CalendarDate): string | undefined {
  if (isMissingDate(values)) return copy.missingDateHint;
  if (!isCalendarDate(values.lastReplaced ?? '')) return undefined;
  const { nextDue } = getSchedule(values, today);
  return nextDue ? copy.formatNextDue(strings.common.formatDate(nextDue)) : undefined;
}
