import { useTranslation } from 'react-i18next';
import { Button, QueryBoundary, Screen, Skeleton, SkeletonRows } from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import { usePartner } from '../../services/partner';

/** Shown in Partner mode until it is known whether the user is an owner, staff or neither. */
export function PartnerLoadingScreen() {
  const { t } = useTranslation();
  const { setMode } = useAppMode();
  const partnerQuery = usePartner();
  const skeleton = (
    <>
      <Skeleton width={180} height={52} kind="slant" />
      <SkeletonRows count={3} height={110} />
    </>
  );
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('switchToBuyer')}
          onPress={() => setMode('buyer')}
        />
      }
    >
      <QueryBoundary query={partnerQuery} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
