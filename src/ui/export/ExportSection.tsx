import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { layout } from '@/ui/theme';

interface ExportSectionProps {
  title: string;
  summary: string;
  button: ButtonProps;
}

export function ExportSection({ title, summary, button }: ExportSectionProps): ReactNode {
  return (
    <View style={layout.spread}>
      <View style={layout.shrink}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </View>
      <Button {...button} />
    </View>
  );
}
