// Exports the production app for both phones and checks what the bundles hold.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\//;

function findProblems(outputDirectory: string, platform: (typeof PLATFORMS)[number]): string[] {
  const readJson = (path: string) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const byteCount = statSync(join(outputDirectory, bundle)).size;
  const fontCount = assets.filter(({ ext }: { ext: string }) => ext === 'ttf').length;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, ${fontCount} fonts`,
  );

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `holds ${source}`);
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source)))
    problems.push('has no App.tsx in its source map');
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'perkade-export-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { EXPO_PUBLIC_API_URL: 'https://perkade.example', ...process.env },
    },
  );
  const problems = PLATFORMS.flatMap((platform) => findProblems(outputDirectory, platform));
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
