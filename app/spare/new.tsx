import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { SpareFields } from '@/core/spare';
import { useSpareDraft } from '@/hooks/useReference';
import { useStores } from '@/providers/StoresProvider';
import { SpareEditor } from '@/ui/editor/SpareEditor';

export default function NewSpareRoute(): ReactNode {
  const { referenceId, alias } = useLocalSearchParams<{ referenceId?: string; alias?: string }>();
  const { commands } = useStores();
  const draft = useSpareDraft(referenceId, alias);

  async function saveFields(fields: SpareFields): Promise<string> {
    const spare = await commands.addSpare(fields, draft.referenceId);
    return spare.id;
  }

  return <SpareEditor savedFields={draft.fields} saveFields={saveFields} />;
}
