import { useTranslation } from 'react-i18next';
import { StaffInvitationForm } from '../../components/stores/StaffInvitationForm';
import { StaffRow } from '../../components/stores/StaffRow';
import {
  AppText,
  InfoLine,
  ListRow,
  Screen,
  ScreenHeader,
  SectionBoundary,
  SectionLabel,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStaff } from '../../services/staff';

export function StaffScreen({ route, navigation }: ScreenProps<'Staff'>) {
  const { t } = useTranslation('staff');
  const { storeId, storeName } = route.params;
  const staff = useStaff(storeId);
  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />} onRefresh={staff.refetch}>
      <AppText role="heading" variant="title" size={26}>
        {storeName}
      </AppText>
      <InfoLine icon="shield-account" text={t('intro')} />
      <StaffInvitationForm storeId={storeId} />
      <SectionLabel title={t('members')} />
      <SectionBoundary query={staff} skeleton={<SkeletonRows count={2} height={60} />}>
        {(members) =>
          members.length === 0 ? (
            <ListRow
              accent="secondary"
              icon="account-group"
              title={t('emptyTitle')}
              subtitle={t('emptyMessage')}
            />
          ) : (
            members.map((member) => <StaffRow key={member.id} storeId={storeId} member={member} />)
          )
        }
      </SectionBoundary>
    </Screen>
  );
}
