import { useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, type IconName } from '../../themes';
import { AppText } from './AppText';
import { ChipScroller } from './ChipScroller';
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
  /** Refers to the shape: an animated pressable keeps the ref that it was mounted with. */
  ref?: Ref<View>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
  isLowered = false,
  ref,
}: ChipProps) {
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
      <Shape ref={ref} fill={isSelected ? 'primary' : inactiveFill} edgeSize={9} style={styles.chip}>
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
  /** A chip that scrolls ahead of the options and is not one of them. */
  leading?: ReactNode;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wraps = false,
  leading,
}: ChipGroupProps<Value>) {
  const selectedChipRef = useRef<View>(null);
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wraps && styles.wrapped]}>
      {options.map((option, index) => (
        <Chip
          key={option.value}
          ref={option.value === value ? selectedChipRef : undefined}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isLowered={!wraps && index % 2 === (leading ? 0 : 1)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wraps) return chips;
  return (
    <ChipScroller selectedChipRef={selectedChipRef} selectedValue={value}>
      {leading}
      {chips}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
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
