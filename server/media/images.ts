import { access } from 'node:fs/promises';
import readExif from 'exif-reader';
import { limitFunction } from 'p-limit';
import sharp, { type OutputInfo } from 'sharp';
import { instant } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { problem } from '@/domain/problem';
import { Refusal } from '../http/refusal';

const THUMBNAIL_SIDE = 480;
const THUMBNAIL_QUALITY = 72;
const MAX_MEGAPIXELS = 120;
/** Node's threads for slow work. More would only queue there, ahead of every download's reads. */
const AT_ONCE = 4;

// Each file is read once, so libvips's cache would only hold on to memory.
sharp.cache(false);
// Photos run side by side, so more threads for each would add memory and no speed.
sharp.concurrency(1);

/**
 * Upright, on white, never enlarged, and without metadata, so that no location leaves the server. Optimised coding
 * holds the whole picture in memory, and saves only 2–3% of a large one.
 */
function asJpeg(source: string | Buffer, side: number, quality: number): Promise<{ data: Buffer; info: OutputInfo }> {
  return sharp(source, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'truncated' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, optimiseCoding: side === THUMBNAIL_SIDE })
    .toBuffer({ resolveWithObject: true });
}

export const thumbnailOf = async (source: string | Buffer): Promise<Buffer> =>
  (await asJpeg(source, THUMBNAIL_SIDE, THUMBNAIL_QUALITY)).data;

/** A camera that records no zone is taken to be in Thailand. Unreadable metadata does not spoil a good picture. */
function takenAtOf(exif: Buffer | undefined): string | undefined {
  try {
    const { DateTimeOriginal, OffsetTimeOriginal = '+07:00' } = (exif && readExif(exif).Photo) ?? {};
    return instant.safeParse(DateTimeOriginal?.toISOString().replace('Z', OffsetTimeOriginal)).data;
  } catch {
    return undefined;
  }
}

export interface DecodedPhoto {
  picture: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
  takenAt: string | undefined;
}

/** Checks a photo by decoding all of it. */
export async function decodePhoto(source: string | Buffer): Promise<DecodedPhoto> {
  const refuse = async (): Promise<never> => {
    // sharp reports a file that it cannot reach as it does a broken one, but only a broken one is the sender's fault.
    if (typeof source === 'string') await access(source);
    throw new Refusal('not_a_photo', { field: 'file' });
  };
  const { width, height, exif } = await sharp(source, { limitInputPixels: false, failOn: 'truncated' })
    .metadata()
    .catch(refuse);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal(problem('too_many_pixels', { max: MAX_MEGAPIXELS }), { field: 'file' });
  const { data, info } = await asJpeg(source, limits.photoSide, limits.photoQuality * 100).catch(refuse);
  return {
    picture: data,
    thumbnail: await thumbnailOf(data),
    width: info.width,
    height: info.height,
    takenAt: takenAtOf(exif),
  };
}

export const decodePhotoInTurn = limitFunction(decodePhoto, { concurrency: AT_ONCE });
