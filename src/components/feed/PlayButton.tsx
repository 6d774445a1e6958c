import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { Offer } from '../../services/offers';
import type { IconName } from '../../themes';
import { getAvailability } from '../../utils/availability';
import { formatRelativeTime } from '../../utils/dates';
import { Button } from '../ui';

interface PlayButtonProps {
  offer: Offer;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  disabled?: boolean;
}

/** Plays or resumes the offer; when that is not possible, it is disabled and says why. */
export function PlayButton({ offer, label, ...buttonProps }: PlayButtonProps) {
  const { t } = useTranslation(['feed', 'moments', 'common']);
  const isOnline = useIsOnline();
  const now = useNow(1000);
  const availability = getAvailability(offer, now);

  function findObstacle(): { label: string; icon: IconName } | undefined {
    if (!isOnline) return { icon: 'wifi-off', label: t('common:errors.offline') };
    if (availability.state === 'resumable') return undefined;
    if (offer.stockLeft === 0) return { icon: 'ticket-confirmation-outline', label: t('offer.soldOut') };
    if (offer.status !== 'live') return { icon: 'calendar-remove', label: t('offer.unavailable') };
    if (availability.state !== 'cooldown') return undefined;
    return {
      icon: 'timer-sand',
      label: t('playAgain', { time: formatRelativeTime(availability.nextPlayAt, now) }),
    };
  }

  const obstacle = findObstacle();
  if (obstacle) return <Button {...buttonProps} {...obstacle} disabled />;
  return (
    <Button
      {...buttonProps}
      icon="play"
      label={availability.state === 'resumable' ? t('moments:resume') : label}
    />
  );
}
