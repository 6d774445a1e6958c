import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppMode } from '../../context/AppModeContext';
import { usePartner, type PartnerStore } from '../../services/partner';
import { getStoredValue, setStoredValue } from '../../services/storage';
import { getStoreTitle } from '../../utils/listRows';
import { AppText, Button, Dialog, InfoLine } from '../ui';

const STORAGE_KEY = 'account:staffStores';

/** Tells a member of staff about each store that has left their list since they last saw it. */
export function StaffRemovalDialog() {
  const { t } = useTranslation(['counter', 'common']);
  const { setMode } = useAppMode();
  const partner = usePartner().data;
  const [acknowledgedPartner, setAcknowledgedPartner] = useState<typeof partner>();
  const removedStores = (getStoredValue<PartnerStore[]>(STORAGE_KEY) ?? []).filter(
    (store) => partner && !partner.stores.some(({ id }) => id === store.id),
  );
  const isVisible = removedStores.length > 0 && acknowledgedPartner !== partner;

  useEffect(() => {
    if (partner && !isVisible) void saveStaffStores(partner.stores);
  }, [partner, isVisible]);

  if (!partner || !isVisible) return null;
  const hasNoRole = !partner.brand && partner.stores.length === 0;

  function acknowledgeRemoval() {
    void saveStaffStores(partner?.stores ?? []);
    setAcknowledgedPartner(partner);
    if (hasNoRole) setMode('buyer');
  }

  return (
    <Dialog
      visible
      accent="warning"
      title={t('removed.title')}
      onClose={acknowledgeRemoval}
      actions={
        <Button
          label={t(hasNoRole ? 'common:switchToBuyer' : 'common:continue')}
          onPress={acknowledgeRemoval}
        />
      }
    >
      <AppText>{t('removed.message')}</AppText>
      {/* A Latin name that wraps inside an Arabic sentence reads out of order, so each has its own line. */}
      {removedStores.map(({ id, brandName, name }) => (
        <InfoLine key={id} icon="storefront" text={getStoreTitle({ brandName, storeName: name })} />
      ))}
      <AppText color="textMuted">{t('removed.hint')}</AppText>
    </Dialog>
  );
}

function saveStaffStores(stores: PartnerStore[]): Promise<void> {
  return setStoredValue(
    STORAGE_KEY,
    stores.filter(({ role }) => role === 'staff'),
  );
}
