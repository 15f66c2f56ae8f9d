import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { createStylesHook, radius, spacing } from '@/ui/theme';

export interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  selected: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function ChipGroup<Option>({
  label,
  options,
  selected,
  getLabel,
  onSelect,
}: ChoiceProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option === selected;
        return (
          <Touchable
            key={getLabel(option)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="captionStrong" color={isSelected ? 'inverse' : 'text'}>
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
