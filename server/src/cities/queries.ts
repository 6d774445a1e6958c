import { queryOptionalRow, queryRows, type Database } from '../database/query.js';
import { SEARCH_RADIUS_METERS } from '../regions/distance.js';
import type { Locale } from '../text/locales.js';
import type { CityRow } from './schemas.js';

const MAX_CITY_COUNT = 12;
const LOCALIZED_NAME = 'coalesce(names_by_locale ->> $1, name)';

/**
 * An alternate name matches only as a whole, and ranks after the cities with a matching proper name.
 * The prefix is a range and not a LIKE pattern, so that the prepared plan can use the index.
 */
export function listCitiesByPrefix(database: Database, searchKey: string, locale: Locale) {
  return queryRows<CityRow>(
    database,
    `SELECT id, country, region, lat, lng, ${LOCALIZED_NAME} AS name
     FROM (
       SELECT city_id, population, bool_and(is_alternate) AS is_alternate_match
       FROM city_search_keys
       WHERE search_key >= $2 AND search_key < $2 || chr(1114111) AND (NOT is_alternate OR search_key = $2)
       GROUP BY population, city_id ORDER BY is_alternate_match, population DESC, city_id LIMIT ${MAX_CITY_COUNT}
     ) AS matches
     JOIN cities ON id = city_id
     ORDER BY is_alternate_match, population DESC, id`,
    [locale, searchKey],
  );
}

export function findNearestCity(database: Database, position: { lat: number; lng: number }, locale: Locale) {
  return queryOptionalRow<CityRow>(
    database,
    `SELECT id, country, region, lat, lng, ${LOCALIZED_NAME} AS name
     FROM (SELECT * FROM cities ORDER BY earth_point <-> (SELECT to_earth_point($2, $3)) LIMIT 1) AS nearest
     WHERE earth_point <-> to_earth_point($2, $3) <= ${SEARCH_RADIUS_METERS}`,
    [locale, position.lat, position.lng],
  );
}
