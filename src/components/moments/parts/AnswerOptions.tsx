import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { MIN_TOUCH_SIZE, spacing } from '../../../themes';
import { AppText, EnterView, Icon, Shape, Touchable } from '../../ui';

interface AnswerOptionsProps {
  label: string;
  options: string[];
  selectedIndex: number | undefined;
  color: string;
  onSelect: (optionIndex: number) => void;
}

export function AnswerOptions({ label, options, selectedIndex, color, onSelect }: AnswerOptionsProps) {
  const minHeight = useIsCompactHeight() ? MIN_TOUCH_SIZE : 56;
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        return (
          <EnterView key={index} index={index}>
            <Touchable
              role="radio"
              aria-label={option}
              aria-checked={isSelected}
              pressedScale={0.97}
              onPress={() => {
                void selectionAsync();
                onSelect(index);
              }}
            >
              <Shape
                fill={isSelected ? color : 'surfaceRaised'}
                edgeSize={12}
                style={[styles.option, { minHeight }]}
              >
                <View style={styles.marker}>
                  {isSelected ? (
                    <Icon name="check-bold" color="textOnAccent" />
                  ) : (
                    <AppText variant="numeral" size={26} color={color}>
                      {index + 1}
                    </AppText>
                  )}
                </View>
                <AppText
                  variant="bodyBold"
                  size={16}
                  color={isSelected ? 'textOnAccent' : 'text'}
                  style={styles.text}
                >
                  {option}
                </AppText>
              </Shape>
            </Touchable>
          </EnterView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  marker: { width: 24, alignItems: 'center' },
  text: { flex: 1 },
});
