import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryFilter } from '@/core/library';
import type { Metrics } from '@/core/metrics';
import { useLibraryActions } from '@/hooks/useLibrary';
import { strings } from '@/i18n/strings';
import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { layout, radius, spacing, usePalette, type Tone } from '@/ui/theme';

interface Tile {
  metric: keyof Metrics;
  filter: LibraryFilter;
  icon: IconName;
  tone: Tone;
}

const TILES: Tile[] = [
  { metric: 'lowStock', filter: 'low', icon: 'trending-down', tone: 'warning' },
  { metric: 'unitsOnHand', filter: 'active', icon: 'package-variant-closed', tone: 'accent' },
  { metric: 'dueThisWeek', filter: 'due', icon: 'calendar-clock-outline', tone: 'warning' },
  { metric: 'overdue', filter: 'due', icon: 'clock-alert-outline', tone: 'danger' },
];

export function MetricTiles({ metrics }: { metrics: Metrics }): ReactNode {
  return (
    <View style={styles.grid}>
      {TILES.map((tile) => (
        <MetricTile key={tile.metric} tile={tile} value={metrics[tile.metric]} />
      ))}
    </View>
  );
}

function MetricTile({ tile, value }: { tile: Tile; value: number }): ReactNode {
  const palette = usePalette();
  const { openLibrary } = useLibraryActions();
  const label = strings.dashboard.metrics[tile.metric];
  const tone = value === 0 ? 'muted' : tile.tone;

  return (
    <Touchable
      aria-label={strings.dashboard.formatTile(label, value)}
      accessibilityHint={strings.dashboard.tileHint}
      onPress={() => openLibrary(tile.filter)}
      style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <View style={layout.spread}>
        <Text variant="figure" color={tone} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Icon name={tile.icon} color={tone} />
      </View>
      <Text variant="strong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.lg,
  },
});
