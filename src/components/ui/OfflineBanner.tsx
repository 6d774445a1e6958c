import { useTranslation } from 'react-i18next';
import { formatRecentTime } from '../../utils/dates';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** Epoch milliseconds of the data on screen. */
  updatedAt: number;
  onRetry: () => void;
  /** False when the phone is online and the refresh failed. */
  isOffline?: boolean;
}

export function OfflineBanner({ updatedAt, onRetry, isOffline = true }: OfflineBannerProps) {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <Banner
      icon={isOffline ? 'wifi-off' : 'cloud-alert'}
      message={t(isOffline ? 'offlineSince' : 'staleSince', { time: formatRecentTime(updatedAt) })}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
