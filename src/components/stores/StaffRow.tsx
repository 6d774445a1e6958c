import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { getErrorMessage } from '../../services/api';
import { useRemoveStaff, type StaffMember } from '../../services/staff';
import { spacing } from '../../themes';
import { formatDate } from '../../utils/dates';
import { isolateLeftToRight } from '../../utils/text';
import { AppText, ConfirmDialog, IconButton, Panel } from '../ui';

export function StaffRow({ storeId, member }: { storeId: string; member: StaffMember }) {
  const { t } = useTranslation('staff');
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRemoveStaff(storeId);

  function reportRemoval() {
    setIsConfirming(false);
    toast.success(t('removed'));
  }

  return (
    <Panel accent="secondary" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyBold">{member.email}</AppText>
        <AppText variant="label" color="textMuted">
          {t('invitedOn', { date: formatDate(member.invitedAt) })}
        </AppText>
      </View>
      <IconButton
        icon="account-remove"
        variant="ghost"
        color="error"
        label={t('remove', { email: member.email })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        title={t('removeTitle')}
        message={t('removeMessage', { email: isolateLeftToRight(member.email) })}
        confirmLabel={t('removeConfirm')}
        isLoading={removal.isPending}
        error={removal.error ? getErrorMessage(removal.error) : undefined}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => removal.mutate(member.id, { onSuccess: reportRemoval })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
