import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';
import { useBottomClearance } from './useBottomClearance';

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
  const paddingBottom = useBottomClearance();
  useAnnouncement(heading);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <EmptyState
        icon={isOffline ? 'wifi-off' : 'alert-rhombus'}
        color={isOffline ? 'warning' : 'error'}
        title={heading}
        message={message ?? t(isOffline ? 'offlineMessage' : 'errorMessage')}
        action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
      />
    </ScrollView>
  );
}
