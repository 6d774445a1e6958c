import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../hooks/builder/useBuilderForm';
import type { RootNavigation } from '../../navigation/types';
import { getErrorMessage, isApiError, isConnectionError } from '../../services/api';
import { Banner } from '../ui';

interface BuilderAlertsProps {
  submissionError: Error | null;
  generationError: Error | null;
  isSaveFailed: boolean;
  onRetrySave: () => void;
}

/** Shows the most relevant failure, above the builder's buttons. */
export function BuilderAlerts({
  submissionError,
  generationError,
  isSaveFailed,
  onRetrySave,
}: BuilderAlertsProps) {
  const { t } = useTranslation(['builder', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { errors } = useFormState({ control: useBuilderForm().control });

  if (isApiError(submissionError, 'payment_overdue')) {
    const openBilling = () => navigation.popTo('PartnerTabs', { screen: 'Billing' });
    return (
      <Banner
        message={t('paymentOverdue')}
        action={{ label: t('common:tabs.Billing'), onPress: openBilling }}
      />
    );
  }
  if (submissionError) return <Banner color="error" message={getErrorMessage(submissionError)} />;
  if (generationError) {
    const cause = isConnectionError(generationError) ? `\n${getErrorMessage(generationError)}` : '';
    return <Banner message={t('errors.draft_failed') + cause} />;
  }
  if (Object.keys(errors).length > 0) return <Banner color="error" message={t('fixErrors')} />;
  if (!isSaveFailed) return null;
  return (
    <Banner
      icon="cloud-alert"
      message={t('autosave.failed')}
      action={{ label: t('common:retry'), onPress: onRetrySave }}
    />
  );
}
