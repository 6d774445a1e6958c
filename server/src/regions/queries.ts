import { SEARCH_RADIUS_METERS } from './distance.js';

/**
 * Builds a subquery of the open stores around a position, nearest first, with the column `chord_meters`. It is a
 * nearest-neighbour index scan, so a query that keeps this order reads only as many stores as it needs. It covers the
 * cube around the search radius, so the caller must still compare `chord_meters` with the radius.
 */
export function buildNearestStoresScan(latParameter: string, lngParameter: string): string {
  const position = `to_earth_point(${latParameter}, ${lngParameter})`;
  // The planner always expects few rows inside the cube and would sort them all. A LIMIT whose value it cannot see
  // (null, so no limit) makes it choose the ordered scan.
  return `
    SELECT *, earth_point <-> (SELECT ${position}) AS chord_meters FROM stores
    WHERE closed_at IS NULL AND earth_point <@ (SELECT cube_enlarge(${position}, ${SEARCH_RADIUS_METERS}, 3))
    ORDER BY chord_meters LIMIT (SELECT NULL::bigint)`;
}
