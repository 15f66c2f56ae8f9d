import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from '@/ui/components/ChipGroup';
import { Dialog } from '@/ui/components/Dialog';
import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { layout } from '@/ui/theme';

interface MenuDialogProps<Option> extends ChoiceProps<Option> {
  getIcon?: (option: Option) => IconName;
  onClose: () => void;
}

export function MenuDialog<Option>({
  label,
  options,
  selected,
  getLabel,
  getIcon,
  onSelect,
  onClose,
}: MenuDialogProps<Option>): ReactNode {
  function selectOption(option: Option): void {
    onClose();
    onSelect(option);
  }

  return (
    <Dialog title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option === selected;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={getLabel(option)}
              role="radio"
              aria-label={getLabel(option)}
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={layout.row}
            >
              {getIcon && <Icon name={getIcon(option)} color={color} />}
              <Text variant={isSelected ? 'strong' : 'body'} style={layout.fill}>
                {getLabel(option)}
              </Text>
              <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}
