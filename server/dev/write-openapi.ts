import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { ROUTES } from '../src/features.js';
import { createOpenApiDocument } from '../src/http/openapi.js';

writeFileSync(
  resolve(import.meta.dirname, '../openapi.json'),
  `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`,
);
