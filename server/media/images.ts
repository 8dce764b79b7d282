import readExif from 'exif-reader';
import sharp, { type Sharp } from 'sharp';
import { instant } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { problem } from '@/domain/problem';
import { Refusal } from '../http/refusal';

const THUMBNAIL_SIDE = 480;
const THUMBNAIL_QUALITY = 72;
const MAX_MEGAPIXELS = 120;

// Each file is read once, so libvips's cache would only hold on to memory.
sharp.cache(false);

/** Upright, on white, never enlarged, and without metadata, so that no location leaves the server. */
function asJpeg(source: string | Buffer, side: number, quality: number): Sharp {
  return sharp(source, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'truncated' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality });
}

export const thumbnailOf = (source: string | Buffer): Promise<Buffer> =>
  asJpeg(source, THUMBNAIL_SIDE, THUMBNAIL_QUALITY).toBuffer();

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
  const refuse = (): never => {
    throw new Refusal('not_a_photo', { field: 'file' });
  };
  const { width, height, exif } = await sharp(source, { limitInputPixels: false, failOn: 'truncated' })
    .metadata()
    .catch(refuse);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal(problem('too_many_pixels', { max: MAX_MEGAPIXELS }), { field: 'file' });
  const { data, info } = await asJpeg(source, limits.photoSide, limits.photoQuality * 100)
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  return {
    picture: data,
    thumbnail: await thumbnailOf(data),
    width: info.width,
    height: info.height,
    takenAt: takenAtOf(exif),
  };
}
