import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Each hash holds 19 MB and one of Node's four threads, so a rush of sign-ins must leave some for files. */
const inTurn = pLimit(2);

/** Argon2id with the library's defaults. The same letters match however a keyboard composed them. */
export const hashPassword = (password: string): Promise<string> => inTurn(() => hash(password.normalize('NFKC')));

/**
 * A password pasted with a stray space around it matches too. Takes as long without a stored hash as with one, so that
 * timing does not show which accounts exist.
 */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  for (const typed of new Set([password, password.trim()])) {
    if (!stored) await hashPassword(typed);
    else if (await inTurn(() => verify(stored, typed.normalize('NFKC')))) return true;
  }
  return false;
}

export const randomText = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Easy to read out over the phone: lower case, and no letter that looks like a digit. */
export async function temporaryPassword(): Promise<{ password: string; hash: string }> {
  const letters = (): string => randomText('abcdefghjkmnpqrstuvwxyz', 4);
  const password = `${letters()}-${randomText('23456789', 4)}-${letters()}`;
  return { password, hash: await hashPassword(password) };
}
