import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  isOffline?: boolean;
  isRetrying?: boolean;
}

export function ErrorState({ onRetry, title, message, isOffline = false, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation(['ui', 'common']);
  const heading = title ?? t(isOffline ? 'offlineTitle' : 'errorTitle');
  useAnnouncement(heading);
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-rhombus'}
      color={isOffline ? 'warning' : 'error'}
      title={heading}
      message={message ?? t(isOffline ? 'offlineMessage' : 'errorMessage')}
      action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
