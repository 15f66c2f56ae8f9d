import { memo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatActualSize } from '@/core/reference/measures';
import type { ReferenceResult } from '@/core/reference/search';
import { strings } from '@/i18n/strings';
import { Card } from '@/ui/components/Card';
import { Collapsible } from '@/ui/components/Collapsible';
import { Icon } from '@/ui/components/Icon';
import { ICON_TILE_SIZE, IconTile } from '@/ui/components/IconTile';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { BulbDrawing } from '@/ui/reference/BulbDrawing';
import { EntryDetails } from '@/ui/reference/EntryDetails';
import { CATEGORY_ICONS } from '@/ui/spares/categoryIcons';
import { layout, spacing } from '@/ui/theme';

export const ReferenceRow = memo(function ReferenceRow({
  entry,
  alias,
}: ReferenceResult): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  // Stays true until the collapse animation finishes.
  const [areDetailsMounted, setAreDetailsMounted] = useState(false);
  const subtitle = strings.common.formatDetails(entry.brand, entry.subgroup, entry.summary);
  const actualSize = formatActualSize(entry);
  const aliasText = alias && strings.reference.formatMatchedAlias(alias);

  function toggleDetails(): void {
    Keyboard.dismiss();
    setAreDetailsMounted(true);
    setIsExpanded(!isExpanded);
  }

  return (
    <Card testID="reference-row">
      <Touchable
        aria-label={strings.common.formatDetails(entry.title, subtitle, actualSize, aliasText)}
        aria-expanded={isExpanded}
        onPress={toggleDetails}
        style={[layout.row, styles.header]}
      >
        {entry.drawing ? (
          <BulbDrawing name={entry.drawing} size={ICON_TILE_SIZE} />
        ) : (
          <IconTile
            name={entry.suggestedCategory ? CATEGORY_ICONS[entry.suggestedCategory] : 'gauge'}
          />
        )}
        <View style={layout.fill}>
          <Text variant="strong">{entry.title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
          {actualSize && (
            <Text variant="caption" color="muted">
              {actualSize}
            </Text>
          )}
          {aliasText && (
            <Text variant="captionStrong" color="accent">
              {aliasText}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {areDetailsMounted && (
        <Collapsible isExpanded={isExpanded} onCollapsed={() => setAreDetailsMounted(false)}>
          <EntryDetails entry={entry} alias={alias} />
        </Collapsible>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { padding: spacing.md },
});
