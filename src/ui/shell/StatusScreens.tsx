import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { UnsupportedSchemaError } from '@/core/storage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { strings } from '@/i18n/strings';
import type { OpenFailureProps } from '@/providers/StoresProvider';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { createStylesHook, TOUCH_SIZE } from '@/ui/theme';

// These replace the navigator, so they cannot use the stores or `Screen`.

const copy = strings.failures;

export function OpeningScreen(): ReactNode {
  return (
    <CenteredScreen>
      <ActivityIndicator aria-label={copy.loading} size="large" color="gray" />
    </CenteredScreen>
  );
}

export function OpenFailureScreen({ error, onRetry }: OpenFailureProps): ReactNode {
  return error instanceof UnsupportedSchemaError ? (
    <RetryScreen
      title={copy.newerVersionTitle}
      message={copy.newerVersionMessage}
      onRetry={onRetry}
    />
  ) : (
    <RetryScreen title={copy.openTitle} message={copy.openMessage} onRetry={onRetry} />
  );
}

export function RenderFailureScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return <RetryScreen title={copy.renderTitle} message={copy.renderMessage} onRetry={retry} />;
}

interface RetryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

function RetryScreen({ title, message, onRetry }: RetryScreenProps): ReactNode {
  useAnnouncement(title);
  return (
    <CenteredScreen>
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
        <Button label={strings.common.retry} onPress={onRetry} />
      </EmptyState>
    </CenteredScreen>
  );
}

function CenteredScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { backgroundColor: palette.background },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: TOUCH_SIZE },
}));
