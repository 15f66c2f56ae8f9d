import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n/strings';
import { Button, type ButtonProps } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { createStylesHook, spacing } from '@/ui/theme';

export interface DialogProps {
  title: string;
  message?: string;
  action?: ButtonProps;
  closeLabel?: string;
  onClose: () => void;
  onShow?: () => void;
  children?: ReactNode;
}

/** Visible while mounted. */
export function Dialog({
  title,
  message,
  action,
  closeLabel = strings.common.cancel,
  onClose,
  onShow,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView testID="dialog" behavior="padding" style={styles.scrim}>
        <Card
          onAccessibilityEscape={onClose}
          style={[
            styles.card,
            { marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + spacing.sm },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button label={closeLabel} variant="plain" onPress={onClose} />
            {action && <Button {...action} />}
          </View>
        </Card>
        {/* After the card, so that initial focus goes to the card's first control. */}
        <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.scrim,
  },
  card: { width: '100%', maxWidth: 380, flexShrink: 1, zIndex: 1 },
  content: { padding: 20, paddingBottom: spacing.sm, gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
