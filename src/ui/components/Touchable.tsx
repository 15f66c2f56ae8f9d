import { createContext, use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { TOUCH_SIZE } from '@/ui/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** True inside a row that is being swiped, where the release must not also count as a press. */
export const PressesIgnoredContext = createContext(false);

/** The base of every control: a role, the minimum size, and pressed and disabled feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const arePressesIgnored = use(PressesIgnoredContext);
  const pressHandlers = useDoubleTapGuard(arePressesIgnored ? undefined : onPress);
  return (
    <Pressable
      role="button"
      {...props}
      {...pressHandlers}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
