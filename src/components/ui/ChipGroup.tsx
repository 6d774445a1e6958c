import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, type IconName } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useInactiveFill } from './PanelFillContext';
import { Shape } from './Shape';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isLowered?: boolean;
}

export function Chip({ label, isSelected, onPress, icon, role = 'checkbox', isLowered = false }: ChipProps) {
  const inactiveFill = useInactiveFill();
  const contentColor = isSelected ? 'textOnAccent' : 'textMuted';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, isLowered && styles.lowered]}
    >
      <Shape fill={isSelected ? 'primary' : inactiveFill} edgeSize={9} style={styles.chip}>
        {icon && <Icon name={icon} size={17} color={contentColor} />}
        <AppText variant="heading" size={18} color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </Shape>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto several lines, for forms. The default is one staggered line that scrolls edge to edge. */
  wraps?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wraps = false,
}: ChipGroupProps<Value>) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wraps ? styles.wrapped : styles.margins]}>
      {options.map((option, index) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isLowered={!wraps && index % 2 === 1}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  row: { flexDirection: 'row', gap: 2 },
  margins: { paddingHorizontal: spacing.screen },
  wrapped: { flexWrap: 'wrap' },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  lowered: { paddingTop: 5 },
  chip: {
    minHeight: 39,
    minWidth: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 17,
  },
  label: { flexShrink: 1 },
});
