import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Billing } from '../../services/billing';
import { spacing } from '../../themes';
import { AppText, Button, Icon, Panel } from '../ui';
import { getStandingAlert } from './standing';
import { useCanEnterCard } from './useCanEnterCard';

/** The 30-day warning or block, and how to lift it. */
export function StandingPanel({ billing }: { billing: Billing }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const canEnterCard = useCanEnterCard(billing);
  const alert = getStandingAlert(billing);
  if (!alert) return null;
  const cardRemedy = billing.card ? 'retryCard' : 'addCard';
  return (
    <Panel accent={alert.color} style={styles.panel}>
      <View style={styles.heading}>
        <Icon name={alert.icon} color={alert.color} />
        <AppText role="heading" variant="heading" color={alert.color} style={styles.title}>
          {alert.title}
        </AppText>
      </View>
      <AppText size={14}>{t(`standing.${canEnterCard ? cardRemedy : 'payInvoice'}`)}</AppText>
      <AppText size={13} color="textMuted">
        {t('standing.unaffected')}
      </AppText>
      {canEnterCard && (
        <Button
          size="small"
          icon="credit-card-plus"
          label={t(billing.card ? 'card.replace' : 'card.add')}
          onPress={() => navigation.navigate('PaymentCard')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
