import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { loadEnvironment, parseDatabaseUrl } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrate.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase(parseDatabaseUrl(loadEnvironment()));
  await migrateDatabase(templateUrl).catch(async (error) => {
    await dropDatabase(templateUrl);
    throw error;
  });
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
