import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { Text } from '@/ui/components/Text';
import { FLOATING_BUTTON_SIZE, layout, spacing } from '@/ui/theme';

interface CardListProps<Item> extends FlatListProps<Item> {
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: unknown;
  /** Displayed after the last row, if there is one. */
  footerHint?: string;
}

export function CardList<Item>({
  scrollResetKey,
  footerHint,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const hint =
    footerHint && listProps.data?.length ? (
      <Text variant="caption" color="muted" style={styles.hint}>
        {footerHint}
      </Text>
    ) : null;

  return (
    <FlatList
      ref={listRef}
      // A small window limits how many rows a keystroke has to mount.
      windowSize={3}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Separator}
      ListFooterComponent={hint}
      contentContainerStyle={[layout.column, styles.content]}
      {...listProps}
    />
  );
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a floating button or snackbar.
  content: { paddingTop: spacing.sm, paddingBottom: FLOATING_BUTTON_SIZE + 2 * spacing.lg },
  separator: { height: spacing.md },
  hint: { padding: spacing.lg, textAlign: 'center' },
});
