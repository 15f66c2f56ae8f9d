import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Dialog, type DialogProps } from '@/ui/components/Dialog';
import { TextField, type TextFieldProps } from '@/ui/components/TextField';

interface InputDialogProps extends Omit<DialogProps, 'children' | 'onShow'> {
  field: TextFieldProps;
}

export function InputDialog({ field, ...dialogProps }: InputDialogProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  // On Android, autoFocus runs before the modal's window exists and opens no keyboard.
  return (
    <Dialog {...dialogProps} onShow={() => inputRef.current?.focus()}>
      <TextField
        ref={inputRef}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        {...field}
      />
    </Dialog>
  );
}
