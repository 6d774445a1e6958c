import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Billing } from '../../services/billing';
import { isCardExpired } from '../../utils/cards';
import { joinDetails } from '../../utils/details';
import { isolateLeftToRight } from '../../utils/text';
import { AppText, ListRow, Panel } from '../ui';
import { useCanEnterCard } from './useCanEnterCard';

function SavedCard({ card, onReplace }: { card: NonNullable<Billing['card']>; onReplace?: () => void }) {
  const { t } = useTranslation('billing');
  const isExpired = isCardExpired(card);
  const expiry = `${String(card.expiryMonth).padStart(2, '0')}/${card.expiryYear}`;
  const expiryText = isExpired ? t('card.expired') : t('card.validUntil', { expiry });
  return (
    <ListRow
      icon="credit-card"
      accent={isExpired ? 'error' : 'secondary'}
      title={isolateLeftToRight(`${card.network} •••• ${card.lastDigits}`)}
      subtitle={joinDetails([expiryText, onReplace && t('card.replace')], '\n')}
      onPress={onReplace}
    />
  );
}

function PaymentInstructions({ billing: { paymentInstructions, operatorContact } }: { billing: Billing }) {
  const { t } = useTranslation('billing');
  return (
    <Panel accent="secondary">
      <AppText variant="heading">{t('instructions.title')}</AppText>
      {paymentInstructions ? <AppText selectable>{paymentInstructions}</AppText> : null}
      <AppText size={13} color="textMuted">
        {t(paymentInstructions ? 'instructions.reference' : 'instructions.ask')}
      </AppText>
      {operatorContact ? (
        <AppText selectable variant="bodyBold" color="primary">
          {operatorContact}
        </AppText>
      ) : null}
    </Panel>
  );
}

/** The saved card or the way to add one; without card entry, how to pay the operator. */
export function PaymentMethod({ billing }: { billing: Billing }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const canEnterCard = useCanEnterCard(billing);
  const openCardForm = () => navigation.navigate('PaymentCard');
  const card = billing.acceptsCards ? billing.card : null;
  return (
    <>
      {card && <SavedCard card={card} onReplace={canEnterCard ? openCardForm : undefined} />}
      {!card && canEnterCard && (
        <ListRow
          icon="credit-card-plus"
          accent="secondary"
          title={t('card.add')}
          subtitle={t('card.addHint')}
          onPress={openCardForm}
        />
      )}
      {(!canEnterCard || (!card && billing.paymentInstructions !== null)) && (
        <PaymentInstructions billing={billing} />
      )}
    </>
  );
}
