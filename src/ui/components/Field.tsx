import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from '@/ui/components/Text';
import { createStylesHook, radius, spacing, TOUCH_SIZE, typography } from '@/ui/theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createStylesHook((palette) => ({
  field: { gap: 6 },
  box: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  invalidBox: { borderColor: palette.danger },
  // No lineHeight: it misaligns single-line inputs on iOS.
  text: { fontSize: typography.body.fontSize, color: palette.text, paddingVertical: spacing.md },
}));
