import { useState } from 'react';

import { getToday } from '@/core/calendar';
import type { SpareFields } from '@/core/spare';
import {
  createFormValues,
  parseSpareForm,
  pickChangedFields,
  type SpareFieldName,
  type SpareFormErrors,
  type SpareFormResult,
  type SpareFormValues,
} from '@/core/spareForm';

export interface SpareForm {
  values: SpareFormValues;
  errors: SpareFormErrors;
  isDirty: boolean;
  setValue: <Name extends SpareFieldName>(fieldName: Name, value: SpareFormValues[Name]) => void;
  validateValues: () => SpareFormResult;
}

export function useSpareForm(savedFields: SpareFields): SpareForm {
  // Only edits are state, so unedited fields follow an Undo that happens while the form is open.
  const [edits, setEdits] = useState<Partial<SpareFormValues>>({});
  const [errors, setErrors] = useState<SpareFormErrors>({});
  const savedValues = createFormValues(savedFields);
  const values = { ...savedValues, ...edits };

  return {
    values,
    errors,
    isDirty: Object.keys(pickChangedFields(savedValues, edits)).length > 0,

    setValue(fieldName, value) {
      setEdits((current) => ({ ...current, [fieldName]: value }));
      setErrors((current) => ({ ...current, [fieldName]: undefined }));
    },

    validateValues() {
      const dates = { today: getToday(), savedDate: savedFields.lastReplaced };
      const result = parseSpareForm(values, dates);
      setErrors(result.isValid ? {} : result.errors);
      return result;
    },
  };
}
