import type { ReactNode } from 'react';

import { useExportActions } from '@/hooks/useExport';
import { useSpares } from '@/hooks/useSpares';
import { strings } from '@/i18n/strings';
import { Screen } from '@/ui/components/Screen';
import { ExportSection } from '@/ui/export/ExportSection';
import { RunList } from '@/ui/export/RunList';

export default function ExportRoute(): ReactNode {
  const spareCount = useSpares().length;
  const { shareRunList, exportCsv } = useExportActions();

  const csvSection = (
    <ExportSection
      title={strings.export.csvTitle}
      summary={strings.export.formatCsvSummary(spareCount)}
      button={{
        label: strings.export.exportCsv,
        icon: 'file-table-outline',
        variant: 'secondary',
        disabled: spareCount === 0,
        onPress: exportCsv,
      }}
    />
  );

  return (
    <Screen hasTabBar footer={csvSection}>
      <RunList onShare={shareRunList} />
    </Screen>
  );
}
