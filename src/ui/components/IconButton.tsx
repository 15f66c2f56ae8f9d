import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/ui/components/Icon';
import { Touchable, type TouchableProps } from '@/ui/components/Touchable';
import type { ForegroundColor } from '@/ui/theme';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  color?: ForegroundColor;
}

export function IconButton({
  label,
  icon,
  color = 'accent',
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
