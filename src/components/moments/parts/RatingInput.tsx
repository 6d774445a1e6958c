import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Shape, Touchable } from '../../ui';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingInputProps {
  label: string;
  /** A rating of 1 to 5 is the index 0 to 4. */
  selectedIndex: number | undefined;
  color: string;
  onSelect: (index: number) => void;
}

export function RatingInput({ label, selectedIndex = -1, color, onSelect }: RatingInputProps) {
  const { t } = useTranslation('moments');
  const value = selectedIndex + 1;
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={t('survey.rating', { rating, max: RATINGS.length })}
          aria-checked={rating === value}
          onPress={() => {
            void selectionAsync();
            onSelect(rating - 1);
          }}
          style={styles.target}
        >
          <Shape
            fill={rating <= value ? color : 'surfaceRaised'}
            edgeSize={8}
            style={[styles.bar, { height: 68 + rating * 14 }]}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-outline'}
              size={28}
              color={rating <= value ? 'textOnAccent' : color}
            />
            <AppText variant="numeral" size={24} color={rating <= value ? 'textOnAccent' : 'text'}>
              {rating}
            </AppText>
          </Shape>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  target: { flex: 1 },
  bar: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 8 },
});
