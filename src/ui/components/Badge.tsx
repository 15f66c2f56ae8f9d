import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/components/Text';
import { radius, spacing, usePalette, type Tone } from '@/ui/theme';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // OK, LOW and OUT share one width, so a stepper tap cannot rewrap the row's name.
  badge: {
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
