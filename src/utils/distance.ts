import { i18n } from '../i18n';
import { formatNumber } from './numbers';

/** "350 m", "1.2 km", "24 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return i18n.t('distance.meters', { value: formatNumber(roundedMeters) });
  const value = formatNumber(roundedMeters / 1000, { maximumFractionDigits: meters < 10_000 ? 1 : 0 });
  return i18n.t('distance.kilometers', { value });
}
