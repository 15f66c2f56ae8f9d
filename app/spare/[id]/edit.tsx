import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { pickChangedFields } from '@/core/spareForm';
import { useSpare } from '@/hooks/useSpares';
import { useStores } from '@/providers/StoresProvider';
import { SpareEditor } from '@/ui/editor/SpareEditor';
import { NotFoundScreen } from '@/ui/shell/NotFoundScreen';

export default function EditSpareRoute(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const { commands } = useStores();
  const spare = useSpare(id);
  if (!spare) return <NotFoundScreen subject="spare" />;

  return (
    <SpareEditor
      key={id}
      savedFields={spare}
      startsAtSchedule={section === 'schedule'}
      saveFields={async (fields) => {
        await commands.editSpare(id, pickChangedFields(spare, fields));
        return id;
      }}
    />
  );
}
