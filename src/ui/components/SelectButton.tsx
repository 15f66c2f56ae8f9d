import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { strings } from '@/i18n/strings';
import { useFieldStyles } from '@/ui/components/Field';
import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { layout } from '@/ui/theme';

interface SelectButtonProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function SelectButton({ label, value, icon, onPress }: SelectButtonProps): ReactNode {
  const fieldStyles = useFieldStyles();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={strings.editor.formatSelection(label, value)}
      onPress={handlePress}
      style={[fieldStyles.box, layout.row]}
    >
      <Icon name={icon} color="accent" />
      <Text style={layout.fill}>{value}</Text>
      <Icon name="chevron-down" />
    </Touchable>
  );
}
