import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  createDraft,
  createImage,
  createPartner,
  createUser,
  uploadImage,
  uploadVideo,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const MEGABYTE_BYTES = 1024 * 1024;
let user;

beforeAll(async () => {
  user = await createUser(server);
});

const uploadBytes = (bytes) =>
  user.post('/media').attach('file', bytes, { filename: 'photo.jpg', contentType: 'image/jpeg' });

async function readStoredMetadata(image, query = '') {
  const { url } = await readBody(uploadBytes(await image.toBuffer()));
  return sharp(await readBody(server.anonymous.get(url + query))).metadata();
}

test.each([
  ['?size=thumbnail', 192],
  ['?size=list', 640],
  ['', 1600],
])('the size "%s" of a large photo is %i px wide', async (query, expectedWidth) => {
  expect((await readStoredMetadata(createImage({ width: 3000, height: 2000 }).jpeg(), query)).width).toBe(
    expectedWidth,
  );
});

test('a photo is rotated by its EXIF orientation', async () => {
  const image = createImage({ width: 60, height: 40 }).withMetadata({ orientation: 6 }).jpeg();

  expect(await readStoredMetadata(image)).toMatchObject({ width: 40, height: 60 });
});

test('metadata is removed', async () => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 52/1 0/1' } })
    .jpeg();

  expect((await readStoredMetadata(image)).exif).toBeUndefined();
});

test.each([
  ['a CMYK JPEG', () => createImage().toColourspace('cmyk').jpeg()],
  ['a 16-bit greyscale PNG', () => createImage().toColourspace('grey16').png()],
  ['a transparent WebP', () => createImage().ensureAlpha(0.5).webp()],
])('%s is accepted whatever its name', async (_name, createVariant) => {
  expect(await readStoredMetadata(createVariant())).toMatchObject({ format: 'webp', width: 60 });
});

test('media is cached for a year', async () => {
  expect((await server.anonymous.get(await uploadImage(user))).headers['cache-control']).toBe(
    'public, max-age=31536000, immutable',
  );
});

test('a video is served in ranges', async () => {
  const response = await server.anonymous.get(await uploadVideo(user)).set('Range', 'bytes=0-99');

  expect([response.status, response.type, response.headers['content-length']]).toEqual([
    206,
    'video/mp4',
    '100',
  ]);
});

test.each([
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    { code: 'file_type_unsupported' },
  ],
  ['an empty file', async () => Buffer.alloc(0), { code: 'file_type_unsupported' }],
  [
    'a truncated PNG',
    async () => (await createImage().png().toBuffer()).subarray(0, 70),
    { code: 'file_damaged' },
  ],
  [
    '56 megapixels',
    () => createImage({ width: 8000, height: 7000 }).jpeg().toBuffer(),
    { code: 'image_too_large', limit: 50 },
  ],
  [
    'a 16 MB image',
    async () => Buffer.concat([await createImage().jpeg().toBuffer()], 16 * MEGABYTE_BYTES),
    { code: 'file_too_large', limit: 15 },
  ],
  [
    'a file just over 50 MB',
    async () => Buffer.alloc(50 * MEGABYTE_BYTES + 1),
    { code: 'file_too_large', limit: 50 },
  ],
])('%s is refused with its cause', async (_name, createBytes, expectedProblem) => {
  expect((await uploadBytes(await createBytes())).body).toMatchObject(expectedProblem);
});

test('a refused upload leaves no temporary file', async () => {
  await uploadBytes(Buffer.from('text'));

  expect(await readdir(join(server.context.config.MEDIA_DIRECTORY, 'incoming'))).toEqual([]);
});

test('the nightly job deletes only old media that nothing references', async () => {
  const partner = await createPartner(server);
  const [mediaUrl, videoUrl, unusedUrl] = [
    await uploadImage(user),
    await uploadVideo(user),
    await uploadImage(user),
  ];
  await createDraft(server, partner, { format: 'watch', mediaUrl, config: { videoUrl } });
  server.clock.advanceBy(8 * DAY_MS);
  const recentUrl = await uploadImage(user);

  await server.runJob('delete_unused_media');

  const responses = await Promise.all(
    [mediaUrl, videoUrl, recentUrl, unusedUrl].map((url) => server.anonymous.get(url)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 404]);
});
