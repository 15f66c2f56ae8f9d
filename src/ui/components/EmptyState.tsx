import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/ui/components/Icon';
import { IconTile } from '@/ui/components/IconTile';
import { Text } from '@/ui/components/Text';
import { spacing, type Tone } from '@/ui/theme';

// On a shorter screen, the icon would push the first button out of view.
const MIN_HEIGHT_FOR_ICON = 640;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_ICON && <IconTile name={icon} tone={tone} size={56} />}
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.lg,
  },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
