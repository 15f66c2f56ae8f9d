import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/components/Text';
import { layout } from '@/ui/theme';

/** A label and its value on one line. A long value wraps below the label. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={layout.spread}>
      <Text color="muted">{label}</Text>
      <Text selectable style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}
