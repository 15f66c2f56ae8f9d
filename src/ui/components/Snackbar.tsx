import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { strings } from '@/i18n/strings';
import { useStores } from '@/providers/StoresProvider';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { createStylesHook, radius, spacing } from '@/ui/theme';

/** Each screen positions its own instance. Only the focused one displays the shared content. */
export function Snackbar(): ReactNode {
  const styles = useStyles();
  const { snackbar, hideSnackbar } = useStore(useStores().overlayStore);
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;

  const { subject, message, onUndo } = snackbar;
  function handleUndo(): void {
    hideSnackbar();
    onUndo?.();
  }

  return (
    <View testID="snackbar" role="alert" style={styles.snackbar}>
      <View style={styles.text}>
        {subject && (
          <Text variant="captionStrong" color="inverse" numberOfLines={1}>
            {subject}
          </Text>
        )}
        <Text variant="caption" color="inverse">
          {message}
        </Text>
      </View>
      {onUndo && (
        <Touchable onPress={handleUndo} style={styles.action}>
          <Text variant="strong" color="inverseAccent">
            {strings.common.undo}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  snackbar: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: palette.text },
  text: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
