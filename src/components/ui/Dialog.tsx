import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useDirection } from '../../hooks/useDirection';
import { spacing, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { DialogQueueContext, useDialogQueue, type DialogQueue } from './useDialogQueue';

interface DialogProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  accent?: ThemeColor;
  /** Buttons that stay in view below the content. */
  actions?: ReactNode;
  /** Pass false when the children hold their own list. */
  scrolls?: boolean;
  children?: ReactNode;
}

function DialogCard({ title, onClose, accent = 'primary', actions, scrolls = true, children }: DialogProps) {
  const { t } = useTranslation();
  const scale = useSharedValue(0.85);
  useEffect(() => scale.set(withSpring(1, { stiffness: 420, damping: 26, mass: 1 })), [scale]);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.card, springStyle]}>
      <Panel accent={accent} shadow="secondary" style={styles.panel}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" size={24} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" variant="ghost" label={t('close')} onPress={onClose} />
        </View>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </Panel>
    </Animated.View>
  );
}

function DialogModal(props: DialogProps) {
  const { colors } = useTheme();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const canPresent = useDialogQueue();
  // A dialog among the children is presented by this modal's own view controller.
  const [nestedQueue] = useState<DialogQueue>([]);
  if (!canPresent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* A modal is a separate native window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { direction, backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={props.onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <DialogQueueContext value={nestedQueue}>
              <DialogCard {...props} />
            </DialogQueueContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function Dialog(props: DialogProps) {
  return props.visible ? <DialogModal {...props} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 440, flexShrink: 1 },
  panel: { flexShrink: 1, gap: spacing.md, paddingBottom: spacing.screen },
  heading: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xs, paddingEnd: spacing.xs },
  actions: { gap: spacing.md, paddingEnd: spacing.xs },
});
