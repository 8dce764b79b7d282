import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults. The same letters match however a keyboard composed them. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long without a stored hash as with one, so that timing does not show which accounts exist. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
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
