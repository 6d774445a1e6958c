import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDrawOnlyFormat, type Offer } from '../../../services/offers';
import { MIN_TOUCH_SIZE, spacing, type IconName } from '../../../themes';
import { formatPercent } from '../../../utils/numbers';
import { AppText, Icon, Touchable } from '../../ui';

function getOddsKey({ format, winProbability }: Offer) {
  if (isDrawOnlyFormat(format)) return 'offer.oddsLine';
  return winProbability === 1 ? 'offer.certainLine' : 'offer.oddsAfterTaskLine';
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} color="textMuted" />
      <AppText size={13} color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function OddsLine({ offer }: { offer: Offer }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <View style={styles.line}>
      <View style={styles.facts}>
        <Fact
          icon="trophy"
          text={t(getOddsKey(offer), { percent: formatPercent(offer.winProbability * 100) })}
        />
        <Fact icon="ticket-confirmation" text={t('stockLeft', { count: offer.stockLeft })} />
      </View>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Legal', { document: 'rules' })}
        style={styles.target}
      >
        <AppText size={13} color="textMuted" align="end" style={styles.link}>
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
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
