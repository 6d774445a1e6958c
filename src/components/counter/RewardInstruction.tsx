import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDirection } from '../../hooks/useDirection';
import { estimateTextWidth, spacing } from '../../themes';
import { getRewardSubject, getRewardTerms, getRewardValueText, type Reward } from '../../utils/rewards';
import { AppText } from '../ui';

/** What the cashier gives, in type that is legible at arm's length. `isOnAccent` is for a bright background. */
export function RewardInstruction({ reward, isOnAccent = false }: { reward: Reward; isOnAccent?: boolean }) {
  const { t } = useTranslation(['counter', 'wallet']);
  const { width, height } = useWindowDimensions();
  // The numeral variant is always left-to-right, which would detach the percent sign in an Arabic phrase.
  const valueVariant = useDirection() === 'rtl' ? 'title' : 'numeral';
  const value = getRewardValueText(reward);
  const size = Math.min(84, height * 0.1, (width - 2 * spacing.screen) / estimateTextWidth(value));
  const getColor = (color: string) => (isOnAccent ? 'textOnAccent' : color);
  return (
    <View style={styles.instruction}>
      <AppText variant="label" size={14} color={getColor('textMuted')}>
        {t('give')}
      </AppText>
      <AppText variant={valueVariant} size={size} color={getColor('primary')} shrinksToFit>
        {value}
      </AppText>
      <AppText variant="title" size={28} color={getColor('text')}>
        {getRewardSubject(reward)}
      </AppText>
      {getRewardTerms(reward).map((term) => (
        <AppText key={term} variant="bodyBold" size={17} color={getColor('text')}>
          {term}
        </AppText>
      ))}
      {reward.minimumSpend === null && (
        <AppText color={getColor('textMuted')}>{t('wallet:noMinimumSpend')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { gap: spacing.xs },
});
