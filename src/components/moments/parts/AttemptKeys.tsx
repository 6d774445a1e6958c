import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { MAX_CODE_ATTEMPT_COUNT } from '../../../services/plays';
import { formatStyles, spacing } from '../../../themes';
import { AppText, Icon, Shape } from '../../ui';

/** One key for each remaining attempt at the secret code. */
export function AttemptKeys({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation('moments');
  const { color, shade } = formatStyles.social;
  const size = useIsCompactHeight() ? 32 : 52;
  return (
    <View style={styles.row}>
      <AppText aria-live="polite" variant="heading" size={20} color={color} style={styles.text}>
        {t('social.attemptsLeft', { count: remainingCount })}
      </AppText>
      {Array.from({ length: MAX_CODE_ATTEMPT_COUNT }, (_, index) => {
        const isRemaining = index < remainingCount;
        return (
          <Shape
            key={index}
            fill={isRemaining ? color : 'surface'}
            edgeSize={size / 5}
            shadow={isRemaining ? shade : undefined}
            shadowOffset={3}
            style={[styles.key, { width: size * 1.25, height: size }]}
          >
            <Icon
              name={isRemaining ? 'key-variant' : 'close'}
              size={size * 0.55}
              color={isRemaining ? 'textOnAccent' : 'outline'}
            />
          </Shape>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  text: { flex: 1, marginEnd: spacing.sm },
  key: { alignItems: 'center', justifyContent: 'center' },
});
