import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, type IconName, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Shape } from './Shape';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconName;
  color?: ThemeColor;
  action?: { label: string; onPress: () => void };
}

/** A bright inline message with an optional action. */
export function Banner({ message, icon = 'alert', color = 'warning', action }: BannerProps) {
  useAnnouncement(message);
  return (
    <Shape role="alert" fill={color} style={styles.banner}>
      <Icon name={icon} size={20} color="textOnAccent" />
      <AppText variant="bodyBold" size={13} color="textOnAccent" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="bodyBold" size={13} color="textOnAccent" align="center" style={styles.link}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Shape>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 18,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '40%', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
