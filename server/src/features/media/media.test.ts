import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { limits } from '@art-jobs/contract/limits';
import { eq } from 'drizzle-orm';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { filesOnDisk, sample, uploadForm } from '../../testing/mediaSamples';
import { DAY, HOUR } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';
import { media } from './tables';

let server;
let owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.seeker();
});
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const RED = { r: 200, g: 50, b: 50 };
const canvas = (width = 96, height = 64, background = RED, channels = 3) =>
  sharp({ create: { width, height, channels, background } });
const padded = (bytes, size) => Buffer.concat([bytes, Buffer.alloc(size - bytes.length)]);
const upload = (kind, file, poster) =>
  owner.call('POST /media', { body: uploadForm(kind, file, poster) });
const download = async (path) =>
  Buffer.from(await (await owner.fetch(`/api/media/${path}`)).arrayBuffer());

async function expectColour(image, [left, top], expected) {
  const pixel = await sharp(image, { ignoreIcc: true })
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const error = Object.values(expected).map((value, channel) => Math.abs(pixel[channel] - value));
  expect(Math.max(...error), `got ${[...pixel]}`).toBeLessThan(12);
}

describe('images', () => {
  test.each([
    ['JPEG', () => canvas().jpeg().toBuffer()],
    ['WebP', () => canvas().webp().toBuffer()],
    ['AVIF', () => canvas().avif().toBuffer()],
    ['GIF', () => canvas().gif().toBuffer()],
    ['TIFF', () => canvas().tiff().toBuffer()],
    ['CMYK JPEG', () => canvas().withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer()],
    ['Display P3 PNG', () => canvas().withIccProfile('p3').png().toBuffer()],
    ['Display P3 HEIC', () => sample('p3.heic')],
  ])('%s is told by content and keeps its colours', async (_name, make) => {
    const { mediaPath, thumbPath, width, height } = await upload('image', await make());
    expect([width, height]).toEqual([96, 64]);
    for (const path of [mediaPath, thumbPath]) {
      const served = await download(path);
      expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
      await expectColour(served, [40, 30], RED);
    }
  });

  test('transparency becomes white, not black', async () => {
    const clear = await canvas(96, 64, { r: 0, g: 0, b: 0, alpha: 0 }, 4).png().toBuffer();
    const served = await download((await upload('image', clear)).mediaPath);
    await expectColour(served, [40, 30], { r: 255, g: 255, b: 255 });
  });

  test('a rotated portrait comes out upright, within 2,048 px and without its location', async () => {
    // Orientation 6 turns the stored left edge to the top.
    const leftHalf = await canvas(1500, 2000, { r: 0, g: 0, b: 255 }).png().toBuffer();
    const photo = await canvas(3000, 2000)
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 39/1 25/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const { mediaPath, thumbPath } = await upload('image', photo);
    const [full, thumbnail] = [await download(mediaPath), await download(thumbPath)];
    expect(await sharp(full).metadata()).toMatchObject({ width: 1365, height: 2048 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ height: 640 });
    await expectColour(full, [600, 100], { r: 0, g: 0, b: 255 });
    for (const served of [full, thumbnail]) {
      const { exif, xmp, iptc } = await sharp(served).metadata();
      expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
    }
  });

  test('exactly 10 MB is accepted', async () => {
    const file = padded(await canvas().jpeg().toBuffer(), limits.image.bytes);
    expect((await upload('image', file)).width).toBe(96);
  });
});

describe('videos', () => {
  test('a phone clip loses its location and keeps its sound and rotation', async () => {
    expect(sample('located.mov').includes('+30.6570')).toBe(true);
    const stored = await upload('video', sample('located.mov'), await canvas().png().toBuffer());
    expect(stored).toMatchObject({ kind: 'video', width: 64, height: 96 });

    const served = await download(stored.mediaPath);
    expect(served.includes('30.657')).toBe(false);
    expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));
    const copy = new Input({ source: new BufferSource(served), formats: [MP4] });
    expect(await copy.computeDuration()).toBeCloseTo(2, 0);
    expect(await (await copy.getPrimaryAudioTrack()).getCodec()).toBe('aac');
    expect(await (await copy.getPrimaryVideoTrack()).getDisplayHeight()).toBe(96);
    await expectColour(await download(stored.thumbPath), [40, 30], RED);
  });

  test('WebM stays WebM, without its location', async () => {
    expect(sample('clip.webm').includes('+30.6570')).toBe(true);
    const { mediaPath } = await upload('video', sample('clip.webm'));
    const response = await owner.fetch(`/api/media/${mediaPath}`);
    expect(response.headers.get('content-type')).toBe('video/webm');
    expect(Buffer.from(await response.arrayBuffer()).includes('30.657')).toBe(false);
  });

  test('exactly 60 s is accepted, and gets a thumbnail without a poster', async () => {
    const { thumbPath } = await upload('video', sample('60s.mp4'));
    expect((await sharp(await download(thumbPath)).metadata()).format).toBe('jpeg');
  });
});

describe('a refusal names its cause and leaves nothing behind', () => {
  const noise = () =>
    sharp(randomBytes(200 * 200 * 3), { raw: { width: 200, height: 200, channels: 3 } });
  const cut = (bytes, share = 0.6) => bytes.subarray(0, Math.floor(bytes.length * share));
  const image = (make) => async () => uploadForm('image', await make());
  const video = (make) => async () => uploadForm('video', await make());
  const overTen = async () => padded(await canvas().jpeg().toBuffer(), limits.image.bytes + 1);

  async function overPixels() {
    const jpeg = await canvas().jpeg().toBuffer();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(10_500, frameHeader + 5);
    jpeg.writeUInt16BE(10_500, frameHeader + 7);
    return jpeg;
  }

  async function kindLast() {
    const form = uploadForm('image', await overTen());
    form.delete('kind');
    form.set('kind', 'image');
    return form;
  }

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script/></svg>';
  test.each([
    ['text', image(() => Buffer.from('hello')), 400, /not a supported image/],
    ['an empty file', image(() => Buffer.alloc(0)), 400, /not a supported image/],
    ['SVG', image(() => Buffer.from(svg)), 400, /not a supported image/],
    ['a video sent as an image', image(() => sample('60s.mp4')), 400, /not a supported image/],
    ['an image sent as a video', video(() => sample('p3.heic')), 400, /not a supported video/],
    ['a cut-off JPEG', image(async () => cut(await noise().jpeg().toBuffer())), 400, /damaged/],
    ['a cut-off PNG', image(async () => cut(await noise().png().toBuffer())), 400, /damaged/],
    ['a cut-off HEIC', image(() => cut(sample('p3.heic'), 0.97)), 400, /damaged/],
    ['a video without its index', video(() => cut(sample('60s.mp4'), 0.3)), 400, /damaged/],
    ['a video without its end', video(() => cut(sample('located.mov'), 0.7)), 400, /damaged/],
    ['61 s', video(() => sample('61s.mp4')), 400, /limit of 60 s/],
    ['a byte over 10 MB', image(overTen), 413, /limit of 10 MB/],
    ['the same, with the kind sent last', kindLast, 413, /limit of 10 MB/],
    ['over 110 megapixels', image(overPixels), 413, /limit of 110 megapixels/],
    [
      'a byte over 100 MB',
      video(() => padded(sample('60s.mp4'), limits.video.bytes + 1)),
      413,
      /limit of 100 MB/,
    ],
    [
      'a poster that is no image',
      () => uploadForm('video', sample('60s.mp4'), Buffer.from('x')),
      400,
      /not a supported image/,
    ],
    ['no file', () => uploadForm('image', undefined), 400, /^file: /],
    ['an unknown kind', () => uploadForm('audio', sample('60s.mp4')), 400, /^kind: /],
    ['JSON', () => ({ kind: 'image' }), 400, /multipart/],
  ])('%s', async (_name, body, status, message) => {
    const before = [await filesOnDisk(server.context), await server.context.db.$count(media)];
    const refusal = await owner.refused('POST /media', { body: await body() });
    expect(refusal).toMatchObject({ status, message: expect.stringMatching(message) });
    expect([await filesOnDisk(server.context), await server.context.db.$count(media)]).toEqual(
      before,
    );
  });

  const opening =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n' + 'a'.repeat(70_000);
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
  const incoming = async () =>
    (await filesOnDisk(server.context)).filter((path) => path.startsWith('incoming'));

  async function beginUpload(declaredBytes) {
    const { accessToken } = await owner.newSession();
    const headers = {
      ...multipart,
      authorization: `Bearer ${accessToken}`,
      'content-length': declaredBytes,
    };
    const sending = request(`${server.url}/api/media`, { method: 'POST', headers });
    sending.on('error', () => undefined).write(opening);
    return sending;
  }

  test('a form that stops short of its last boundary', async () => {
    const response = await owner.fetch('/api/media', {
      method: 'POST',
      headers: multipart,
      body: opening,
    });
    expect(response.status).toBe(400);
    expect((await response.json()).error.message).toMatch(/cut short/);
    expect(await incoming()).toEqual([]);
  });

  test('a connection that drops halfway', async () => {
    const sending = await beginUpload(1_000_000);
    await vi.waitFor(async () => expect(await incoming()).toHaveLength(1), 10_000);
    sending.destroy();
    await vi.waitFor(async () => expect(await incoming()).toEqual([]), 10_000);
  });

  test('a file declared far over the limit is refused before it is sent', async () => {
    const sending = await beginUpload(500_000_000);
    const response = await new Promise((resolve) => sending.on('response', resolve));
    sending.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('4 GB of stored files', async () => {
    const hoarder = await server.user();
    const paths = [];
    for (let count = 0; count < 4; count++) paths.push((await server.image(hoarder)).mediaPath);
    const quarter = { bytes: limits.mediaBytesPerUser / 4 - 10, thumbBytes: 0 };
    await server.context.db.update(media).set(quarter).where(eq(media.ownerId, hoarder.id));

    const before = await filesOnDisk(server.context);
    const body = uploadForm('image', await canvas().jpeg().toBuffer());
    expect(await hoarder.refused('POST /media', { body })).toMatchObject({
      status: 413,
      message: expect.stringContaining('4 GB'),
    });
    expect(await filesOnDisk(server.context)).toEqual(before);
  });
});

describe('serving', () => {
  test('byte ranges', async () => {
    const { mediaPath } = await server.image(owner);
    const whole = await download(mediaPath);
    const size = whole.length;
    const ask = (range) => owner.fetch(`/api/media/${mediaPath}`, { headers: { range } });

    for (const [range, start, end] of [
      ['bytes=0-1', 0, 1],
      ['bytes=10-', 10, size - 1],
      ['bytes=-5', size - 5, size - 1],
      ['bytes=10-999999', 10, size - 1],
    ]) {
      const response = await ask(range);
      expect(response.status).toBe(206);
      expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${size}`);
      expect(Buffer.from(await response.arrayBuffer())).toEqual(whole.subarray(start, end + 1));
    }
    const outside = await ask(`bytes=${size}-`);
    expect([outside.status, outside.headers.get('content-range')]).toEqual([
      416,
      `bytes */${size}`,
    ]);
    expect((await ask('nonsense')).status).toBe(200);
  });

  test('a signed URL opens one file for one session, and is not cached', async () => {
    const session = await owner.newSession();
    const headers = { authorization: `Bearer ${session.accessToken}` };
    const body = uploadForm('image', await canvas().jpeg().toBuffer());
    const posted = await server.signedOut.fetch('/api/media', { method: 'POST', headers, body });
    const { mediaPath, thumbPath, mediaUrl } = await posted.json();
    const status = async (url) => (await server.signedOut.fetch(url)).status;

    const response = await server.signedOut.fetch(mediaUrl);
    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
    expect(await status(`/api/media/${mediaPath}`)).toBe(401);
    expect(await status(mediaUrl.replace(mediaPath, thumbPath))).toBe(401);
    await server.signedOut.call('POST /auth/logout', { body: session });
    expect(await status(mediaUrl)).toBe(401);
  });

  test("an unattached upload is its owner's alone, even to an employer who sees her", async () => {
    const { mediaPath } = await server.image(owner);
    const employer = await server.employer();
    expect((await employer.fetch(`/api/media/${mediaPath}`)).status).toBe(404);
    expect((await owner.fetch('/api/media/..%2F..%2Fsecret')).status).toBe(404);
  });
});

describe('the sweep', () => {
  const isOnDisk = async (path) => (await filesOnDisk(server.context)).includes(`media/${path}`);

  test('clears an upload after a day, unless it is attached', async () => {
    const [loose, work, photo] = [
      await server.image(owner),
      await server.image(owner),
      await server.image(owner),
    ];
    await owner.call('POST /me/works', { body: { mediaPath: work.mediaPath } });
    await owner.call('PUT /me/avatar', { body: { mediaPath: photo.mediaPath } });
    const kept = () =>
      Promise.all(
        [loose.mediaPath, loose.thumbPath, work.mediaPath, photo.thumbPath].map(isOnDisk),
      );

    server.clock.advance(23 * HOUR);
    await server.runTasks();
    expect(await kept()).toEqual([true, true, true, true]);
    server.clock.advance(HOUR);
    await server.runTasks();
    expect(await kept()).toEqual([false, false, true, true]);
    expect((await owner.fetch(`/api/media/${loose.mediaPath}`)).status).toBe(404);
  });

  test('finds the files that a storage fault left without a row', async () => {
    const { storage, log } = server.context;
    log.level = 'silent';
    const before = await filesOnDisk(server.context);

    const { mediaPath } = await server.image(owner);
    const { id } = await owner.call('POST /me/works', { body: { mediaPath } });
    vi.spyOn(storage, 'remove').mockRejectedValueOnce(new Error('The store is down'));
    await owner.call('DELETE /me/works/:id', { params: { id } });

    const putFile = storage.putFile;
    vi.spyOn(storage, 'putFile')
      .mockImplementationOnce(putFile)
      .mockRejectedValueOnce(new Error('The disk is full'));
    const body = uploadForm('image', await canvas().jpeg().toBuffer());
    expect((await owner.refused('POST /media', { body })).status).toBe(500);
    expect(await filesOnDisk(server.context)).toHaveLength(before.length + 3);

    server.clock.advance(DAY);
    await server.runTasks();
    expect(await filesOnDisk(server.context)).toEqual(before);
  });
});
