import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, useFieldStyles, type FieldProps } from '@/ui/components/Field';
import { TOUCH_SIZE, usePalette } from '@/ui/theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.muted}
        {...inputProps}
        style={[
          fieldStyles.box,
          fieldStyles.text,
          inputProps.multiline && styles.multiline,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // Bounded so that the whole input fits above the keyboard. Longer text scrolls inside it.
  multiline: { minHeight: TOUCH_SIZE * 2, maxHeight: TOUCH_SIZE * 3.5, textAlignVertical: 'top' },
});
