import { useState, type ReactNode } from 'react';

import { foldText } from '@/core/search/text';
import { useEraseAllData } from '@/hooks/useEraseAllData';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { TitledCard } from '@/ui/components/Card';
import { InputDialog } from '@/ui/components/InputDialog';
import { Text } from '@/ui/components/Text';

const copy = strings.erase;

export function EraseCard(): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <TitledCard title={copy.section}>
      <Text>{copy.summary}</Text>
      <Button label={copy.action} variant="plainDanger" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <EraseDialog onClose={() => setIsDialogOpen(false)} />}
    </TitledCard>
  );
}

function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const eraseAllData = useEraseAllData();
  const [text, setText] = useState('');
  const isConfirmed = foldText(text) === foldText(copy.keyword);

  function handleConfirm(): void {
    if (!isConfirmed) return;
    onClose();
    eraseAllData();
  }

  return (
    <InputDialog
      title={copy.title}
      message={copy.message}
      field={{
        label: copy.field,
        value: text,
        autoCapitalize: 'characters',
        onChangeText: setText,
        onSubmitEditing: handleConfirm,
      }}
      action={{
        label: copy.confirm,
        variant: 'danger',
        disabled: !isConfirmed,
        onPress: handleConfirm,
      }}
      onClose={onClose}
    />
  );
}
