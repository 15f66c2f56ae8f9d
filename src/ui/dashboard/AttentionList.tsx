import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Spare } from '@/core/spare';
import { useToday } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Card, SectionLabel } from '@/ui/components/Card';
import { IconTile } from '@/ui/components/IconTile';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { getSpareHref } from '@/ui/navigation';
import { CATEGORY_ICONS } from '@/ui/spares/categoryIcons';
import { RunSummary } from '@/ui/spares/RunSummary';
import { describeSpare } from '@/ui/spares/SpareSummary';
import { layout, spacing } from '@/ui/theme';

const MAX_ROW_COUNT = 5;

export function AttentionList({ runList }: { runList: readonly Spare[] }): ReactNode {
  return (
    <View style={[layout.stack, styles.section]}>
      <SectionLabel title={strings.dashboard.attention} />
      {runList.slice(0, MAX_ROW_COUNT).map((spare) => (
        <AttentionRow key={spare.id} spare={spare} />
      ))}
      {runList.length === 0 && (
        <Card style={[styles.row, layout.row]}>
          <IconTile name="check" />
          <Text style={layout.fill}>{strings.dashboard.noAttention}</Text>
        </Card>
      )}
      {runList.length > MAX_ROW_COUNT && (
        <Button
          label={strings.dashboard.formatSeeAll(runList.length)}
          variant="plain"
          onPress={() => router.navigate('/export')}
        />
      )}
    </View>
  );
}

const AttentionRow = memo(function AttentionRow({ spare }: { spare: Spare }): ReactNode {
  const today = useToday();
  return (
    <Card testID="attention-row">
      <Touchable
        aria-label={describeSpare(spare, today)}
        onPress={() => router.navigate(getSpareHref(spare.id))}
        style={styles.row}
      >
        <IconTile name={CATEGORY_ICONS[spare.category]} />
        <RunSummary spare={spare} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
});
