import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.js';
import { createUser, VIDEO_PATH } from '../support/fixtures.js';
import { startProcess, startProxy, waitUntil } from '../support/processes.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

// The processes use the system clock.
beforeEach(() => server.clock.setNow(new Date()));

async function startBehindProxy(settingName, settings = {}) {
  const proxy = await startProxy(server.context.config[settingName]);
  return { proxy, api: await startProcess(server, { [settingName]: proxy.url, ...settings }) };
}

test('requests get a clear error while PostgreSQL is away, and succeed when it is back', async () => {
  const { proxy, api } = await startBehindProxy('DATABASE_URL', { PROCESS_ROLE: 'all' });
  const user = api.createClient(await createUser(server));
  await user.get('/wallet');

  proxy.interrupt();
  const responses = await Promise.all([
    user.get('/wallet'),
    api.anonymous.get('/health'),
    api.anonymous.post('/auth/email-codes', { email: 'a@example.com' }),
  ]);
  await proxy.restore();

  expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('service_unavailable'));
  expect((await user.get('/wallet')).status).toBe(200);
});

test('a worker resumes its jobs when PostgreSQL is back', async () => {
  const { proxy, api: worker } = await startBehindProxy('DATABASE_URL', { PROCESS_ROLE: 'worker' });

  proxy.interrupt();
  await enqueueJob(server.context.pool, 'expire_coupons', {}, 1);
  await waitUntil(() => worker.logs.some(({ msg }) => msg?.includes('Error with notify listener')));
  await proxy.restore();

  expect(
    await waitUntil(() => worker.logs.some(({ msg }) => /^Completed task \d+ \(expire_coupons/.test(msg))),
  ).toBe(true);
});

test('an SMTP outage gives a clear error and uses up none of the codes of an address', async () => {
  const { proxy, api } = await startBehindProxy('SMTP_URL');
  const requestCode = () => api.anonymous.post('/auth/email-codes', { email: 'outage@example.com' });

  proxy.interrupt();
  const errorCodes = [];
  for (let index = 0; index < 6; index++) errorCodes.push((await requestCode()).body.code);
  await proxy.restore();

  expect(errorCodes).toEqual(Array(6).fill('mail_unavailable'));
  expect((await requestCode()).status).toBe(204);
});

/** A 1-bit PNG of noise is 80 KB, and its WebP encoding is several times larger. */
function createNoiseImage() {
  const raw = { width: 1600, height: 400, channels: 1 } as const;
  return sharp(randomBytes(raw.width * raw.height), { raw })
    .threshold()
    .png({ colours: 2 })
    .toBuffer();
}

test.each([
  ['receiving', () => readFile(VIDEO_PATH)],
  ['re-encoding', createNoiseImage],
])(
  'a disk that fills up while %s an upload is reported and keeps no partial file',
  async (_stage, createBytes) => {
    const api = await startProcess(server, { maxFileKilobytes: 100, TSX_DISABLE_CACHE: '1' });

    const { body } = await api
      .createClient(await createUser(server))
      .post('/media')
      .attach('file', await createBytes(), 'upload');

    expect(body.code).toBe('storage_unavailable');
    expect(await readdir(server.context.config.MEDIA_DIRECTORY, { recursive: true })).toEqual(['incoming']);
  },
);
