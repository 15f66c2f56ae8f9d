import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSpare } from '@/hooks/useSpares';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { SpareDetail } from '@/ui/detail/SpareDetail';
import { getEditorHref } from '@/ui/navigation';
import { NotFoundScreen } from '@/ui/shell/NotFoundScreen';

export default function SpareRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const spare = useSpare(id);
  // Prevents the not-found message from appearing during the closing transition.
  const [isClosing, setIsClosing] = useState(false);

  function closeScreen(): void {
    setIsClosing(true);
    router.back();
  }

  function renderEditButton(): ReactNode {
    return (
      <Button
        label={strings.detail.edit}
        variant="plain"
        onPress={() => router.navigate(getEditorHref(id))}
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: spare ? renderEditButton : undefined }} />
      {spare && <SpareDetail key={id} spare={spare} onDeleted={closeScreen} />}
      {!spare && !isClosing && <NotFoundScreen subject="spare" />}
    </>
  );
}
