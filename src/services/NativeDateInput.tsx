import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getLocalDate } from '@/core/calendar';
import { strings } from '@/i18n/strings';
import type { DateInputProps } from '@/providers/ServicesContext';
import { Dialog } from '@/ui/components/Dialog';
import { SelectButton } from '@/ui/components/SelectButton';
import { usePalette } from '@/ui/theme';

// iOS otherwise offers years with fewer than four digits, which are not valid calendar dates.
const MINIMUM_DATE = parseISO('1980-01-01');

export function NativeDateInput({
  label,
  value,
  today,
  onChange,
  onError,
}: DateInputProps): ReactNode {
  const palette = usePalette();
  // iOS emits no event for the preselected day, so the selection is applied by a Done button.
  const [iosSelection, setIosSelection] = useState<Date | null>(null);
  const maximumDate = endOfDay(parseISO(today));

  function openPicker(): void {
    // Noon stays on the same day across clock changes.
    const initialDate = parseISO(`${value && value < today ? value : today}T12:00`);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: initialDate,
        minimumDate: MINIMUM_DATE,
        maximumDate,
        onValueChange: (_event, date) => onChange(getLocalDate(date)),
        onError,
      });
    } else {
      setIosSelection(initialDate);
    }
  }

  function applyIosSelection(selection: Date): void {
    setIosSelection(null);
    onChange(getLocalDate(selection));
  }

  return (
    <>
      <SelectButton
        label={label}
        value={value ? strings.common.formatDate(value) : strings.editor.chooseDate}
        icon="calendar-blank-outline"
        onPress={openPicker}
      />
      {iosSelection && (
        <Dialog
          title={label}
          action={{ label: strings.common.done, onPress: () => applyIosSelection(iosSelection) }}
          onClose={() => setIosSelection(null)}
        >
          <DateTimePicker
            testID="date-picker"
            mode="date"
            display="inline"
            value={iosSelection}
            minimumDate={MINIMUM_DATE}
            maximumDate={maximumDate}
            accentColor={palette.accent}
            onValueChange={(_event, date) => setIosSelection(date)}
            style={styles.picker}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
