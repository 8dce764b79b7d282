import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { signedIn, type SignedIn } from '@/domain/accounts';
import { Store } from '../store';
import type { ApiRequest, Client, Download } from './client';
import { answerOf, ApiError } from './errors';

/** A token is renewed when this share of its life has passed. */
const RENEW_AT = 0.9;

export const credentials = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  renewAt: z.number(),
});
export type Credentials = z.infer<typeof credentials>;

export type Ending = 'expired' | 'disabled';

/** The token's life is counted from now, because the device's clock may not agree with the server's. */
export function credentialsFrom({ accessToken, refreshToken, user }: SignedIn): Credentials {
  const { exp = 0, iat = 0 } = jwtDecode(accessToken);
  return { userId: user.id, accessToken, refreshToken, renewAt: Date.now() + (exp - iat) * 1000 * RENEW_AT };
}

/** The API as one signed-in user, whose token it keeps fresh. */
export class SignedInApi {
  readonly credentials: Store<Credentials>;
  private readonly client: Client;
  private readonly onEnded: (ending: Ending) => void;
  private refreshing?: Promise<void>;

  constructor(client: Client, initial: Credentials, onEnded: (ending: Ending) => void) {
    this.client = client;
    this.credentials = new Store(initial);
    this.onEnded = onEnded;
  }

  request<T>(request: ApiRequest<T>): Promise<T> {
    return this.authorised((token) => this.client.request(request, token));
  }

  download(download: Download): Promise<void> {
    return this.authorised((token) => this.client.download(download, token));
  }

  private async authorised<T>(send: (token: string) => Promise<T>): Promise<T> {
    try {
      if (Date.now() > this.credentials.get().renewAt) await this.refresh();
      const used = this.credentials.get();
      return await send(used.accessToken).catch(async (error: unknown) => {
        if (answerOf(error).status !== 401) throw error;
        if (this.credentials.get() === used) await this.refresh();
        return send(this.credentials.get().accessToken);
      });
    } catch (error) {
      if (answerOf(error).body?.code === 'account_disabled') this.end('disabled');
      throw error;
    }
  }

  /** One refresh serves every call that waits. Only our own server's refusal signs the user out. */
  private refresh(): Promise<void> {
    const { refreshToken } = this.credentials.get();
    const stillCurrent = (): boolean => this.credentials.get().refreshToken === refreshToken;
    this.refreshing ??= this.client
      .request({ method: 'POST', path: '/auth/refresh', body: { refreshToken }, answer: signedIn })
      .then(
        (answer) => {
          if (stillCurrent()) this.credentials.set(credentialsFrom(answer));
        },
        (error: unknown) => {
          if (answerOf(error).body?.code === 'not_signed_in' && stillCurrent()) this.end('expired');
          throw answerOf(error).body ? error : new ApiError('unreachable');
        },
      )
      .finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  private end(ending: Ending): never {
    this.onEnded(ending);
    throw new ApiError('cancelled');
  }
}
