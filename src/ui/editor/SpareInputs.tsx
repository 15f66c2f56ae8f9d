import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { SPARE_LIMITS } from '@/core/spare';
import type { SpareForm } from '@/hooks/useSpareForm';
import { strings } from '@/i18n/strings';
import { TextField, type TextFieldProps } from '@/ui/components/TextField';
import { CategoryInput } from '@/ui/editor/CategoryInput';
import { ScheduleInputs } from '@/ui/editor/ScheduleInputs';
import { layout, spacing } from '@/ui/theme';

type TextFieldName = keyof typeof SPARE_LIMITS;

interface SpareInputsProps {
  form: SpareForm;
  registerInput: (fieldName: TextFieldName, input: TextInput | null) => void;
}

const { placeholders, reorderHint } = strings.editor;

export function SpareInputs({ form, registerInput }: SpareInputsProps): ReactNode {
  // No maxLength: it would silently truncate pasted text, whereas validation reports the limit.
  function bindField(fieldName: TextFieldName): TextFieldProps {
    return {
      label: strings.fields[fieldName],
      value: form.values[fieldName],
      error: form.errors[fieldName],
      onChangeText: (text) => form.setValue(fieldName, text),
      ref: (input) => {
        registerInput(fieldName, input);
      },
    };
  }

  return (
    <View style={styles.form}>
      <TextField {...bindField('name')} placeholder={placeholders.name} />
      <CategoryInput
        value={form.values.category}
        onChange={(category) => form.setValue('category', category)}
      />
      <TextField
        {...bindField('sizePart')}
        placeholder={placeholders.sizePart}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField {...bindField('specNotes')} placeholder={placeholders.specNotes} multiline />
      <TextField {...bindField('location')} placeholder={placeholders.location} />
      <View style={styles.counts}>
        <View style={layout.fill}>
          <TextField {...bindField('quantity')} inputMode="numeric" selectTextOnFocus />
        </View>
        <View style={layout.fill}>
          <TextField
            {...bindField('reorderLevel')}
            hint={reorderHint}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      </View>
      <ScheduleInputs form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  counts: { flexDirection: 'row', gap: spacing.md },
});
