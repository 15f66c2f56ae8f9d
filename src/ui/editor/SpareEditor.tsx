import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import type { SpareFields } from '@/core/spare';
import type { SpareFormErrors } from '@/core/spareForm';
import { useCommandRunner } from '@/hooks/useCommandRunner';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSpareForm } from '@/hooks/useSpareForm';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Screen } from '@/ui/components/Screen';
import { ScrollColumn } from '@/ui/components/ScrollColumn';
import { SpareInputs } from '@/ui/editor/SpareInputs';
import { useFormScroll } from '@/ui/editor/useFormScroll';
import { getSpareHref } from '@/ui/navigation';
import { layout } from '@/ui/theme';

interface SpareEditorProps {
  savedFields: SpareFields;
  startsAtSchedule?: boolean;
  /** Resolves to the id of the saved spare. */
  saveFields: (fields: SpareFields) => Promise<string>;
}

export function SpareEditor({
  savedFields,
  startsAtSchedule = false,
  saveFields,
}: SpareEditorProps): ReactNode {
  const form = useSpareForm(savedFields);
  const { scrollRef, contentRef, handleLayout, scrollToEnd } = useFormScroll({
    startsAtEnd: startsAtSchedule,
  });
  const inputsByField = useRef(new Map<string, TextInput | null>());
  const runCommand = useCommandRunner();
  const runExclusiveTask = useExclusiveTask();
  const [savedSpareId, setSavedSpareId] = useState<string | null>(null);

  useDiscardConfirmation(form.isDirty && savedSpareId === null);
  // Navigating from an effect lets the confirmation above be disabled first.
  useEffect(() => {
    if (savedSpareId !== null) router.dismissTo(getSpareHref(savedSpareId));
  }, [savedSpareId]);

  function revealFirstError(errors: SpareFormErrors): void {
    const [firstFieldName = ''] = Object.keys(errors);
    const input = inputsByField.current.get(firstFieldName);
    // The only other field that can be invalid is the date, which is last.
    if (input) input.focus();
    else scrollToEnd();
  }

  async function submitForm(): Promise<void> {
    const result = form.validateValues();
    if (result.isValid) setSavedSpareId(await saveFields(result.fields));
    else revealFirstError(result.errors);
  }

  const footer = (
    <View style={layout.row}>
      <Button
        label={strings.common.cancel}
        variant="secondary"
        onPress={() => router.back()}
        style={layout.fill}
      />
      <Button
        label={strings.common.save}
        disabled={savedSpareId !== null}
        onPress={() => runCommand(() => runExclusiveTask(submitForm))}
        style={layout.fill}
      />
    </View>
  );

  return (
    <Screen footer={footer}>
      <ScrollColumn ref={scrollRef} testID="editor-form" onLayout={handleLayout}>
        <View ref={contentRef} collapsable={false}>
          <SpareInputs
            form={form}
            registerInput={(fieldName, input) => inputsByField.current.set(fieldName, input)}
          />
        </View>
      </ScrollColumn>
    </Screen>
  );
}
