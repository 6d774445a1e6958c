import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, ConfirmDialog } from '../ui';

export function SignOutButton() {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('signOut.title')}
        message={t(isOnline ? 'signOut.message' : 'signOut.offlineMessage')}
        confirmLabel={t('signOut.action')}
        isDestructive={!isOnline}
        onConfirm={() => void signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
