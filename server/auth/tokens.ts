import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Settings } from '../settings';

const REMEMBERED_SIGNATURES = 10_000;

/** An access token only names its session. Whether that session may do anything is read at every request. */
export interface Claims {
  userId: string;
  sessionId: string;
}

export interface Tokens {
  sign(claims: Claims): string;
  /** Undefined for a token that is forged, broken or expired. */
  verify(token: string): Claims | undefined;
  /** A reset code is short, so its hash is keyed: a copy of the database is not enough to find it. */
  hashCode(userId: string, code: string): string;
}

export function createTokens({ TOKEN_SECRET: key, ACCESS_TOKEN_SECONDS }: Settings): Tokens {
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_SECONDS * 1000 });
  const verify = createVerifier({ key, algorithms: ['HS256'], cache: REMEMBERED_SIGNATURES });
  return {
    sign: ({ userId, sessionId }) => sign({ sub: userId, sid: sessionId }),
    verify(token) {
      try {
        const { sub, sid } = verify(token);
        return { userId: sub, sessionId: sid };
      } catch {
        return undefined;
      }
    },
    hashCode: (userId, code) => createHmac('sha256', key).update(`reset ${userId} ${code}`).digest('hex'),
  };
}

export const newRefreshToken = (): string => randomBytes(32).toString('base64url');

export const sha256 = (value: string): string => createHash('sha256').update(value).digest('hex');
