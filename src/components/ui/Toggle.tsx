import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Shape } from './Shape';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  disabled?: boolean;
}

function ChoiceText({ label, description, isLabelHidden }: ChoiceProps) {
  if (isLabelHidden) return null;
  return (
    <View style={styles.text}>
      <AppText size={16}>{label}</AppText>
      {description ? (
        <AppText size={13} color="textMuted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

function getTouchableProps({ label, description, value, onChange, disabled }: ChoiceProps) {
  return {
    'aria-label': label,
    accessibilityHint: description,
    'aria-checked': value,
    disabled,
    onPress: () => onChange(!value),
    pressedScale: 0.98,
    style: styles.row,
  };
}

export function Toggle(props: ChoiceProps) {
  const { value } = props;
  return (
    <Touchable role="switch" {...getTouchableProps(props)}>
      <ChoiceText {...props} />
      <Shape
        fill={value ? 'secondary' : 'surfaceRaised'}
        edgeSize={7}
        style={[styles.track, value && styles.trackOn]}
      >
        <Shape fill={value ? 'primary' : 'outline'} edgeSize={7} style={styles.box}>
          <Icon name={value ? 'check-bold' : 'close'} size={16} color="textOnAccent" />
        </Shape>
      </Shape>
    </Touchable>
  );
}

export function Checkbox(props: ChoiceProps) {
  const { value } = props;
  return (
    <Touchable role="checkbox" {...getTouchableProps(props)}>
      <Shape fill={value ? 'primary' : 'outline'} edgeSize={5} style={styles.box}>
        {value ? (
          <Icon name="check-bold" size={18} color="textOnAccent" />
        ) : (
          <Shape fill="background" edgeSize={4.3} style={styles.emptyBox} />
        )}
      </Shape>
      <ChoiceText {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: { width: 60, alignItems: 'flex-start' },
  trackOn: { alignItems: 'flex-end' },
  box: { width: 33, height: 28, alignItems: 'center', justifyContent: 'center' },
  emptyBox: { width: 28, height: 24 },
});
