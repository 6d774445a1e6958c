import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ui';

/**
 * Asks before the screen closes while `isDirty`, also on Android's back button and the iOS swipe.
 * Render `discardDialog`, and call `allowLeaving()` before navigating away after a successful save.
 * `confirmLeaving(run)` asks the same before an exit that is not a navigation action.
 * `text` replaces the wording about unsaved changes.
 */
export function useDiscardGuard(
  isDirty: boolean,
  text?: Record<'title' | 'message' | 'confirm' | 'cancel', string>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<{ run: () => void } | null>(null);
  const isLeavingAllowed = useRef(false);

  function confirmLeaving(run: () => void) {
    if (isDirty && !isLeavingAllowed.current) setBlockedAction({ run });
    else run();
  }

  usePreventRemove(isDirty, ({ data: { action } }) => confirmLeaving(() => navigation.dispatch(action)));

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);

  const discardDialog = blockedAction && (
    <ConfirmDialog
      visible
      isDestructive
      title={text?.title ?? t('discard.title')}
      message={text?.message ?? t('discard.message')}
      confirmLabel={text?.confirm ?? t('discard.confirm')}
      cancelLabel={text?.cancel ?? t('discard.cancel')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        blockedAction.run();
      }}
    />
  );

  return { discardDialog, allowLeaving, confirmLeaving };
}
