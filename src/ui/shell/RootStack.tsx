import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useExportCleanup } from '@/hooks/useExport';
import { useSnackbarLifecycle } from '@/hooks/useSnackbarLifecycle';
import { useTodayRefresh } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';

export function RootStack(): ReactNode {
  useTodayRefresh();
  useSnackbarLifecycle();
  useExportCleanup();

  return (
    <Stack screenOptions={{ headerBackButtonDisplayMode: 'minimal' }}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: strings.common.appName }} />
      <Stack.Screen name="spare/new" options={{ title: strings.editor.newTitle }} />
      <Stack.Screen name="spare/[id]/index" options={{ title: strings.detail.title }} />
      <Stack.Screen name="spare/[id]/edit" options={{ title: strings.editor.editTitle }} />
      <Stack.Screen name="info" options={{ title: strings.info.title }} />
      <Stack.Screen name="+not-found" options={{ title: strings.failures.notFoundHeader }} />
    </Stack>
  );
}
