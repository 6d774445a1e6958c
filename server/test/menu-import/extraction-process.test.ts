import { expect, test, vi } from 'vitest';
import { runExtractionProcess } from '../../src/menu-import/extraction-process.js';
import { CAFE_ROWS, drawPhoto, OPTIONS, useMenuFiles } from '../menu-extraction/drawn-menus.js';

// The child process runs TypeScript source.
vi.stubEnv('NODE_OPTIONS', '--import tsx');
const { writeMenu } = useMenuFiles();

async function extractPhoto(controls) {
  return runExtractionProcess(
    { kind: 'photos', paths: [await writeMenu(drawPhoto(CAFE_ROWS))] },
    OPTIONS,
    controls,
  );
}

test('stops at the time limit', async () => {
  await expect(extractPhoto({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'time_limit_exceeded' });
});

test('stops at the memory limit', async () => {
  await expect(extractPhoto({ maxMemoryBytes: 1 })).rejects.toMatchObject({ code: 'memory_limit_exceeded' });
});

test('stops when it is aborted during OCR', async () => {
  const controller = new AbortController();
  const extraction = extractPhoto({ signal: controller.signal, onProgress: () => controller.abort() });
  await expect(extraction).rejects.toMatchObject({ name: 'AbortError' });
});
