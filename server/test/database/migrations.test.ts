import { runner } from 'node-pg-migrate';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { importCitiesOnce } from '../../src/cities/import-cities.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY, runWithConnection } from '../../src/database/migrate.js';

const NIZHNY_NOVGOROD_ID = 520555;

describe('an upgrade from migration 0012', () => {
  let databaseUrl;
  const runQuery = (text) => runWithConnection(databaseUrl, (client) => client.query(text));

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
    await runner({
      databaseUrl,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count: 12,
      migrationsTable: 'migrations',
      log: () => undefined,
    });
    await runQuery(`
      INSERT INTO users (email, email_hash, display_name, handle, locale, home_area, created_at)
        VALUES ('olga@example.com', '', 'Olga', 'olga', 'ru', 'Сормово', now());
      INSERT INTO cities VALUES (${NIZHNY_NOVGOROD_ID}, 'Nizhniy Novgorod', '{"ru": "Горький"}', 'RU', NULL, 56.3, 44);
      INSERT INTO city_search_keys VALUES ('горький', ${NIZHNY_NOVGOROD_ID}, 1284164, 1, NULL)`);

    await migrateDatabase(databaseUrl);
    await importCitiesOnce(databaseUrl, 1_000_000);
  }, 60_000);

  afterAll(() => dropDatabase(databaseUrl));

  test('keeps the users', async () => {
    const { rows } = await runQuery('SELECT handle, home_area FROM users');
    expect(rows).toEqual([{ handle: 'olga', home_area: 'Сормово' }]);
  });

  test('replaces the imported city names', async () => {
    const { rows } = await runQuery(`SELECT names_by_locale FROM cities WHERE id = ${NIZHNY_NOVGOROD_ID}`);
    expect(rows).toMatchObject([{ names_by_locale: { ru: 'Нижний Новгород' } }]);
  });
});
