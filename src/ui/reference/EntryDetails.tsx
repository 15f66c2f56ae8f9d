import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listEntryFacts } from '@/core/reference/facts';
import type { ReferenceResult } from '@/core/reference/search';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { ValueRow } from '@/ui/components/ValueRow';
import { BulbDrawing } from '@/ui/reference/BulbDrawing';
import { createStylesHook, layout, radius, spacing } from '@/ui/theme';

const copy = strings.reference;

export function EntryDetails({ entry, alias }: ReferenceResult): ReactNode {
  const styles = useStyles();

  function openEditor(): void {
    router.navigate({
      pathname: '/spare/new',
      params: { referenceId: entry.id, alias: alias ?? undefined },
    });
  }

  return (
    <View style={styles.details}>
      <View style={styles.description}>
        <Text style={layout.fill}>{entry.description}</Text>
        {entry.drawing && (
          <View accessible role="img" aria-label={copy.formatDrawing(entry.title)}>
            <BulbDrawing name={entry.drawing} size={96} />
          </View>
        )}
      </View>

      {listEntryFacts(entry).map((fact) => (
        <ValueRow key={fact.label} {...fact} />
      ))}
      {entry.intervalNote && <Text>{entry.intervalNote}</Text>}

      {entry.lookalikes.length > 0 && (
        <View style={styles.lookalikes}>
          <Text role="heading" variant="label" color="warning">
            {copy.lookalikes}
          </Text>
          {entry.lookalikes.map(({ name, reason }) => (
            <View accessible key={name} style={layout.spread}>
              <Text variant="captionStrong" style={layout.shrink}>
                {name}
              </Text>
              <Text variant="caption" style={layout.shrink}>
                {reason}
              </Text>
            </View>
          ))}
        </View>
      )}

      <View style={styles.advice}>
        <Icon name="tag-outline" size={18} />
        <Text variant="caption" color="muted" style={layout.fill}>
          {entry.isConfirmed ? copy.labelAdvice : `${copy.unconfirmed} ${copy.labelAdvice}`}
        </Text>
      </View>

      {entry.suggestedCategory && (
        <Button label={copy.addAsSpare} icon="plus" onPress={openEditor} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  details: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  description: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  lookalikes: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.warningTint,
  },
  advice: { flexDirection: 'row', gap: spacing.sm },
}));
