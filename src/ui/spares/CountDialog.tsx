import { useState, type ReactNode } from 'react';

import { parseCount } from '@/core/spareForm';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { strings } from '@/i18n/strings';
import type { CountRequest } from '@/state/overlayStore';
import { InputDialog } from '@/ui/components/InputDialog';

interface CountDialogProps {
  request: CountRequest;
  onClose: () => void;
}

export function CountDialog({ request, onClose }: CountDialogProps): ReactNode {
  const [text, setText] = useState(request.initialText);
  const [error, setError] = useState<string>();
  const runExclusiveTask = useExclusiveTask();

  function changeText(value: string): void {
    setText(value);
    setError(undefined);
  }

  function submitCount(): void {
    const result = parseCount(text, request.maximum);
    if (!result.isValid) {
      setError(result.error);
      return;
    }
    runExclusiveTask(async () => {
      await request.saveCount(result.count);
      onClose();
    }).catch(() => setError(strings.common.saveFailed));
  }

  return (
    <InputDialog
      title={request.title}
      message={request.message}
      field={{
        label: request.fieldLabel,
        value: text,
        error,
        inputMode: 'numeric',
        selectTextOnFocus: true,
        onChangeText: changeText,
        onSubmitEditing: submitCount,
      }}
      action={{ label: request.confirmLabel, onPress: submitCount }}
      onClose={onClose}
    />
  );
}
