import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable, type TouchableProps } from '@/ui/components/Touchable';
import { createStylesHook, radius, spacing, type ForegroundColor } from '@/ui/theme';

const FOREGROUND_BY_VARIANT = {
  primary: 'inverse',
  secondary: 'accent',
  plain: 'accent',
  danger: 'inverse',
  plainDanger: 'danger',
} satisfies Record<string, ForegroundColor>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof FOREGROUND_BY_VARIANT;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = FOREGROUND_BY_VARIANT[variant];
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.accentTint },
  danger: { backgroundColor: palette.danger },
  plain: { paddingHorizontal: spacing.md },
  plainDanger: { paddingHorizontal: spacing.md },
}));
