import { StyleSheet } from 'react-native';
import { spacing, type IconName } from '../../../themes';
import { AppText, Icon, Touchable, useInputFrameStyle } from '../../ui';

interface PickerButtonProps {
  label: string;
  /** The current value. */
  text: string;
  icon: IconName;
  hasError: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a dialog. */
export function PickerButton({ label, text, icon, hasError, onPress }: PickerButtonProps) {
  const frameStyle = useInputFrameStyle({ hasError });
  return (
    <Touchable aria-label={`${label}: ${text}`} pressedScale={0.98} onPress={onPress} style={frameStyle}>
      <AppText size={16} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.sm } });
