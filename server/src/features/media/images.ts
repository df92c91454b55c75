import { limits } from '@art-jobs/contract/limits';
import { pixelExcess } from '@art-jobs/contract/media/rules';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { ApiError } from '../../platform/http/ApiError';
import { inWorker } from './inWorker';
import { refuseExcess } from './refusals';

export interface Size {
  width: number;
  height: number;
}

export interface Pixels extends Size {
  /** RGBA. */
  data: Uint8ClampedArray;
}

export interface Jpeg extends Size {
  bytes: Buffer;
}

const FORMATS = ['jpg', 'png', 'apng', 'webp', 'heic', 'avif', 'gif', 'tif'];
const THUMBNAIL_EDGE = 640;
const LONGEST_JPEG_SEGMENT = 0xffff;

// sharp shares Node's four pool threads with file reads and password hashing.
const inTurn = pLimit(2);
const inHeicTurn = pLimit(1);
// Each file is read once, and a cached one would stay open after its removal.
sharp.cache(false);

function within(edge: number): ResizeOptions {
  return { width: edge, height: edge, fit: 'inside', withoutEnlargement: true };
}

function refuseAsBroken(): never {
  throw new ApiError('file_broken');
}

/** Upright, in sRGB, on white where it was transparent, and with no metadata. */
async function toJpeg(source: string | Buffer, edge: number, quality: number): Promise<Jpeg> {
  const { data, info } = await inTurn(() =>
    sharp(source, { failOn: 'error', limitInputPixels: limits.image.pixels })
      .autoOrient()
      .resize(within(edge))
      .flatten({ background: 'white' })
      .jpeg({ quality, progressive: true })
      .toBuffer({ resolveWithObject: true })
      .catch(refuseAsBroken),
  );
  return { bytes: data, width: info.width, height: info.height };
}

/** sharp can convert to a colour profile but cannot label raw pixels with one, so this adds the segment. */
function withProfile(jpeg: Buffer, profile: Buffer | undefined): Buffer {
  if (!profile) return jpeg;
  const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  const length = header.length - 2 + profile.length;
  if (length > LONGEST_JPEG_SEGMENT) return jpeg;
  header.writeUInt16BE(length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

/** sharp reads a HEIC's header but not its pixels. iPhones write those in Display P3. */
function decodeHeic(file: string, profile: Buffer | undefined): Promise<Buffer> {
  return inHeicTurn(async () => {
    const worker = new URL('./heic.worker.ts', import.meta.url);
    const { data, width, height } = await inWorker<Pixels>(worker, file);
    const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
      .resize(within(limits.image.longEdge))
      .flatten({ background: 'white' })
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
      .toBuffer();
    return withProfile(jpeg, profile);
  });
}

/** Tells the format by content, never by name. */
export async function convertImage(file: string): Promise<Jpeg> {
  const type = await fileTypeFromFile(file);
  if (!type || !FORMATS.includes(type.ext)) throw new ApiError('image_unsupported');
  const { width, height, compression, icc } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsBroken);
  refuseExcess(pixelExcess(width, height));
  const source = compression === 'hevc' ? await decodeHeic(file, icc) : file;
  return toJpeg(source, limits.image.longEdge, 85);
}

export function thumbnailOf({ bytes }: Jpeg): Promise<Jpeg> {
  return toJpeg(bytes, THUMBNAIL_EDGE, 75);
}

/** For a video that came without a poster: the server cannot decode frames. */
export async function blankThumbnail(): Promise<Jpeg> {
  const size = { width: 320, height: 180 };
  const create = { ...size, channels: 3, background: '#1F2937' } as const;
  return { ...size, bytes: await sharp({ create }).jpeg().toBuffer() };
}
