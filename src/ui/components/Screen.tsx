import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonProps } from '@/ui/components/IconButton';
import { Snackbar } from '@/ui/components/Snackbar';
import { createStylesHook, FLOATING_BUTTON_SIZE, layout, radius, spacing } from '@/ui/theme';

interface ScreenProps {
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  floatingButton?: IconButtonProps;
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps content clear of the keyboard and home bar, and the snackbar clear of every button. */
export function Screen({ hasTabBar, floatingButton, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[layout.fill, { paddingBottom }, footer !== undefined && styles.footerBackground]}>
      <KeyboardAvoidingView
        testID="screen"
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={layout.fill}
      >
        <View style={styles.content}>
          {children}
          <View style={[layout.column, styles.overlay]}>
            <Snackbar />
            {floatingButton && (
              <IconButton {...floatingButton} color="inverse" style={styles.floatingButton} />
            )}
          </View>
        </View>
        {footer && (
          <View style={styles.footer}>
            <View style={layout.column}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { flex: 1, backgroundColor: palette.background },
  overlay: { position: 'absolute', bottom: spacing.lg, gap: spacing.md, pointerEvents: 'box-none' },
  floatingButton: {
    alignSelf: 'flex-end',
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
  },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: palette.border },
  footerBackground: { backgroundColor: palette.surface },
}));
