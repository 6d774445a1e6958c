import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../services/api';
import { useRemoveStore, useStoreRemoval, type StoreDetail, type StoreRemoval } from '../../services/stores';
import { spacing } from '../../themes';
import { formatDate } from '../../utils/dates';
import { AppText, Button, Dialog, FieldError, InfoLine, Numeral, QueryBoundary, SkeletonRows } from '../ui';

const EFFECT_COLORS = {
  endingCampaignCount: 'error',
  continuingCampaignCount: 'success',
  movedCouponCount: 'warning',
  keptCouponCount: 'success',
  staffCount: 'error',
} as const;
const EFFECT_NAMES = Object.keys(EFFECT_COLORS) as (keyof typeof EFFECT_COLORS)[];

function RemovalEffects({ removal }: { removal: StoreRemoval }) {
  const { t } = useTranslation('stores');
  if (removal.refusal === 'last_store') return <InfoLine icon="information" text={t('errors.last_store')} />;
  if (removal.refusal && removal.lastCouponExpiresAt) {
    return (
      <InfoLine
        icon="ticket-confirmation"
        text={t('removal.couponsBlock', { date: formatDate(removal.lastCouponExpiresAt) })}
      />
    );
  }
  const effectNames = EFFECT_NAMES.filter((name) => removal[name] > 0);
  return (
    <>
      <AppText color="textMuted">{t('removal.message')}</AppText>
      {effectNames.length === 0 && (
        <InfoLine icon="check-circle" color="success" text={t('removal.noEffect')} />
      )}
      {effectNames.map((name) => (
        <View key={name} accessible style={styles.effect}>
          <View style={styles.count}>
            <Numeral value={removal[name]} size={32} color={EFFECT_COLORS[name]} />
          </View>
          <AppText style={styles.effectText}>
            {t(`removal.${name}`, { count: removal[name], store: removal.successorName })}
          </AppText>
        </View>
      ))}
    </>
  );
}

interface RemoveStoreDialogProps {
  store: StoreDetail;
  onClose: () => void;
  onRemoved: () => void;
}

export function RemoveStoreDialog({ store, onClose, onRemoved }: RemoveStoreDialogProps) {
  const { t } = useTranslation(['stores', 'common']);
  const preview = useStoreRemoval(store.id);
  const removal = useRemoveStore(store.id);
  const isRemovable = preview.data?.refusal === null;
  return (
    <Dialog
      visible
      accent="error"
      title={t('removal.title', { store: store.name })}
      onClose={onClose}
      actions={
        <>
          {isRemovable && (
            <Button
              variant="danger"
              label={t('removal.action')}
              isLoading={removal.isPending}
              onPress={() => removal.mutate(undefined, { onSuccess: onRemoved })}
            />
          )}
          <Button variant="secondary" label={t('removal.keep')} onPress={onClose} />
        </>
      }
    >
      <QueryBoundary query={preview} skeleton={<SkeletonRows count={2} height={44} />}>
        {(data) => <RemovalEffects removal={data} />}
      </QueryBoundary>
      <FieldError message={removal.error ? getErrorMessage(removal.error) : undefined} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { minWidth: 48 },
  effectText: { flex: 1 },
});
