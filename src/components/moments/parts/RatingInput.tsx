import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Shape, Touchable } from '../../ui';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingInputProps {
  label: string;
  value: number | undefined;
  color: string;
  onChange: (rating: number) => void;
}

export function RatingInput({ label, value = 0, color, onChange }: RatingInputProps) {
  const { t } = useTranslation('moments');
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
            onChange(rating);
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
