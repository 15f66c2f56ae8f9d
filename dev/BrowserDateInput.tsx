import type { ReactNode } from 'react';

import type { DateInputProps } from '@/providers/ServicesContext';
import { radius, spacing, TOUCH_SIZE, typography, usePalette } from '@/ui/theme';

export function BrowserDateInput({ label, value, today, onChange }: DateInputProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      max={today}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        minHeight: TOUCH_SIZE,
        padding: spacing.md,
        border: `1px solid ${palette.inputBorder}`,
        borderRadius: radius.md,
        background: palette.surface,
        color: palette.text,
        font: `${typography.body.fontSize}px Roboto, system-ui, sans-serif`,
      }}
    />
  );
}
