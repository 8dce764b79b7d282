import { createHash, randomBytes } from 'node:crypto';
import sharp from 'sharp';

export const picture = (width = 64, height = 48, background = 'steelblue') =>
  sharp({ create: { width, height, channels: 4, background } });

export const jpeg = (width, height) => picture(width, height).jpeg().toBuffer();

/** As much of a PDF as the server looks at, then bytes that differ every time. */
export const pdf = (size = 2000) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size - 9)]);

/** Numbers from 0 up to 1 that repeat for a seed, with the usual ways to draw on them. */
export function seeded(seed) {
  let drawn = 0;
  const next = () => createHash('sha256').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(next() * limit);
  return { next, below, pick: (list) => list[below(list.length)] };
}
