import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDrawOnlyFormat, type Offer } from '../../../services/offers';
import { MIN_TOUCH_SIZE, spacing } from '../../../themes';
import { formatPercent } from '../../../utils/numbers';
import { AppText, Touchable } from '../../ui';

function getOddsKey({ format, winProbability }: Offer) {
  if (isDrawOnlyFormat(format)) return 'offer.oddsLine';
  return winProbability === 1 ? 'offer.certainLine' : 'offer.oddsAfterTaskLine';
}

export function OddsLine({ offer }: { offer: Offer }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <View style={styles.line}>
      <AppText size={13} color="textMuted" align="center" style={styles.text}>
        {t(getOddsKey(offer), { percent: formatPercent(offer.winProbability * 100) })} ·{' '}
        {t('stockLeft', { count: offer.stockLeft })}
      </AppText>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Legal', { document: 'rules' })}
        style={styles.target}
      >
        <AppText size={13} color="textMuted" style={styles.link}>
          {t('offer.rules')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  text: { flexShrink: 1 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
