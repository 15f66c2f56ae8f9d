import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/ui/components/Text';
import { createStylesHook, layout, radius, spacing } from '@/ui/theme';

/** Has no padding, so that a list row's touch target can fill it. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

interface TitledCardProps {
  title: string;
  /** Displayed opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function TitledCard({ title, accessory, children }: TitledCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.titled}>
      <View style={layout.spread}>
        <SectionLabel title={title} />
        {accessory}
      </View>
      {children}
    </Card>
  );
}

export function SectionLabel({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="muted">
      {title}
    </Text>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  titled: { padding: spacing.lg, gap: spacing.md },
}));
