import { useRef, type ReactNode, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../themes';
import { CornerGlow } from './CornerGlow';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';
import { useBottomClearance } from './useBottomClearance';
import { usePullToRefresh } from './usePullToRefresh';
import { useTopClearance } from './useTopClearance';

interface ScreenProps {
  /** `scroll` scrolls the children; `fixed` does not; `list` lets a PagedList run under the tab bar. */
  layout?: 'scroll' | 'fixed' | 'list';
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Drawn edge to edge behind everything, in place of the corner glow. */
  backdrop?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  layout = 'scroll',
  header,
  footer,
  backdrop = <CornerGlow />,
  onRefresh,
  scrollRef: forwardedScrollRef,
  contentStyle,
  testID,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = forwardedScrollRef ?? ownScrollRef;
  const paddingTop = useTopClearance();
  const bottomClearance = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = footer ? spacing.md : bottomClearance;
  return (
    <View testID={testID} style={[styles.screen, { backgroundColor: colors.background }]}>
      {backdrop}
      {layout === 'scroll' && <ScrollToTopOnTabPress scrollRef={scrollRef} />}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop }]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, styles.scrollContent, { paddingBottom }, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, layout === 'fixed' && { paddingBottom }, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm, gap: spacing.sm },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, gap: spacing.md },
  scrollContent: { flexGrow: 1 },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.md },
});
