import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { layout, spacing } from '@/ui/theme';

export function ScrollColumn(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.stack, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
});
