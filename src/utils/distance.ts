import type { Position } from '../device/types';
import { i18n } from '../i18n';
import { formatNumber } from './numbers';

const EARTH_RADIUS_METERS = 6_371_000;
const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** "350 m", "1.2 km", "24 km", with a no-break space. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  const kilometers = formatNumber(roundedMeters / 1000, { maximumFractionDigits: meters < 10_000 ? 1 : 0 });
  const text =
    roundedMeters < 1000
      ? i18n.t('distance.meters', { value: formatNumber(roundedMeters) })
      : i18n.t('distance.kilometers', { value: kilometers });
  return text.replaceAll(' ', '\u00a0');
}
