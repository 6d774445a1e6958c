import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { estimateTextWidth, MIN_TOUCH_SIZE, spacing, type IconName, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Shape } from './Shape';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const FONT_SIZE = 13;
const ICON_SIZE = 20;
const HORIZONTAL_PADDING = spacing.lg;
const GAP = 6;

interface BannerProps {
  message: string;
  icon?: IconName;
  color?: ThemeColor;
  action?: { label: string; onPress: () => void };
}

/**
 * True unless sharing the row costs the message more than the one line that the action would take below it.
 * Estimated rather than measured, so that the banner has its final height on the first frame.
 */
function useFitsBesideAction(message: string, actionLabel = ''): boolean {
  const { width, fontScale } = useWindowDimensions();
  const estimateWidth = (text: string) => estimateTextWidth(text) * FONT_SIZE * fontScale;
  const contentWidth = width - 2 * (spacing.screen + HORIZONTAL_PADDING) - ICON_SIZE - GAP;
  const countLines = (lineWidth: number) => Math.ceil(estimateWidth(message) / Math.max(1, lineWidth));
  return countLines(contentWidth - spacing.md - estimateWidth(actionLabel)) <= countLines(contentWidth) + 1;
}

/** A bright inline message with an optional action, which moves below a long message. */
export function Banner({ message, icon = 'alert', color = 'warning', action }: BannerProps) {
  const isInline = useFitsBesideAction(message, action?.label);
  useAnnouncement(message);
  return (
    <Shape role="alert" fill={color} style={styles.banner}>
      <Icon name={icon} size={ICON_SIZE} color="textOnAccent" />
      <View style={[styles.content, isInline && styles.row]}>
        <AppText
          variant="bodyBold"
          size={FONT_SIZE}
          color="textOnAccent"
          style={[styles.message, isInline && styles.content]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={[styles.action, !isInline && styles.actionBelow]}
          >
            <AppText
              variant="bodyBold"
              size={FONT_SIZE}
              color="textOnAccent"
              align={isInline ? 'end' : 'start'}
              style={styles.link}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Shape>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  content: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // The touch target overlaps the message's last line, which keeps the banner low.
  actionBelow: { marginTop: -spacing.lg, marginBottom: -spacing.xs },
  link: { textDecorationLine: 'underline' },
});
