const EARTH_RADIUS_METERS = 6_371_000;

/** The radius of the feed and of best-deal comparisons. */
export const SEARCH_RADIUS_METERS = 50_000;

/** Converts the chord that `earth_point <-> to_earth_point(lat, lng)` gives to whole metres along the surface. */
export function toSurfaceDistance(chordMeters: number): number {
  return Math.round(
    2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, chordMeters / (2 * EARTH_RADIUS_METERS))),
  );
}
