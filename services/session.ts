import { z } from 'zod';
import { signedIn, type Locale, type SignedIn, type User } from '@/domain/accounts';
import { createClient, type Client } from './api/client';
import { credentials, credentialsFrom, SignedInApi, type Credentials, type Ending } from './api/signedInApi';
import type { Device } from './device/ports';
import { createDiagnostics, type Diagnostics } from './diagnostics';
import { Store } from './store';
import { takingTurns } from './timing';
import { openWorkspace, wipeWorkspace, type Workspace } from './workspace';

const CREDENTIALS_KEY = 'credentials';
/** The refresh token of a sign-out that the server has not heard of yet. */
const REVOKE_KEY = 'revoke';
/** The credentials of a user whose data is being wiped, so that the next launch can finish if the app ends first. */
const LEAVING_KEY = 'leaving';
const LOCKED_KEYCHAIN_RETRY_MS = 1000;
const LOCKED_KEYCHAIN_TRIES = 5;

export type SessionState =
  | { status: 'loading'; workspace?: undefined }
  | { status: 'signedOut'; ending?: Ending; workspace?: undefined }
  | { status: 'signedIn'; workspace: Workspace };

/** Who is signed in on this device. */
export class Session {
  readonly state = new Store<SessionState>({ status: 'loading' });
  /** The signed-in user's language or, before that, the one chosen on Sign in. */
  readonly locale: Store<Locale>;
  readonly diagnostics: Diagnostics;
  /** In memory only, so that Set new password need not ask for it again. */
  temporaryPassword = '';
  private readonly device: Device;
  private readonly client: Client;
  private readonly inTurn = takingTurns();

  constructor(device: Device, deviceLocale: Locale) {
    this.device = device;
    this.locale = new Store(deviceLocale);
    this.client = createClient(device, this.locale.get);
    this.diagnostics = createDiagnostics(device, this.client);
  }

  /** Picks up where the app left off. Answers with the function that stops watching the device. */
  start(): () => void {
    const { surroundings, onCrash } = this.device;
    onCrash((error) => this.diagnostics.report('crash', error));
    const watching = [
      surroundings.onNetwork(() => void Promise.allSettled([this.revoke(), this.diagnostics.flush()])),
      // A keychain that stayed locked may open when the user comes back.
      surroundings.onForeground((inFront) => inFront && void this.restore()),
    ];
    void this.restore();
    return () => watching.forEach((stop) => stop());
  }

  async signIn(body: { accountId: string; password: string }): Promise<void> {
    const answer = await this.client.request({ method: 'POST', path: '/auth/login', body, answer: signedIn });
    this.temporaryPassword = answer.user.mustChangePassword ? body.password : '';
    await this.begin(answer);
  }

  /** Answers whether the server can send a code by SMS. */
  async askForResetCode(body: { accountId: string }): Promise<boolean> {
    return (
      await this.client.request({ method: 'POST', path: '/auth/forgot', body, answer: z.object({ sms: z.boolean() }) })
    ).sms;
  }

  async resetPassword(body: { accountId: string; code: string; newPassword: string }): Promise<void> {
    await this.begin(await this.client.request({ method: 'POST', path: '/auth/reset', body, answer: signedIn }));
  }

  async changePassword(
    { api, outbox, kept }: Workspace,
    body: { currentPassword: string; newPassword: string },
  ): Promise<void> {
    const answer = await api.request({ method: 'POST', path: '/auth/password', body, answer: signedIn });
    this.temporaryPassword = '';
    api.credentials.set(credentialsFrom(answer));
    await outbox.change((tx) => kept.setIn(tx, 'user', answer.user));
  }

  signOut(): Promise<void> {
    return this.end(this.state.get().workspace?.api);
  }

  private begin(answer: SignedIn): Promise<void> {
    return this.inTurn(async () => {
      const fresh = credentialsFrom(answer);
      await this.device.secrets.remove(LEAVING_KEY);
      await this.device.secrets.set(CREDENTIALS_KEY, JSON.stringify(fresh));
      await this.state.get().workspace?.close();
      await this.open(fresh, answer.user);
      this.revoke().catch(() => undefined);
    });
  }

  private restore(): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.get().workspace) return;
      try {
        const leaving = await this.storedCredentials(LEAVING_KEY);
        if (leaving) await this.wipe(leaving);
        const stored = await this.storedCredentials(CREDENTIALS_KEY);
        if (stored) await this.open(stored);
      } catch (error) {
        await this.diagnostics.report('crash', error);
      }
      if (this.state.get().status === 'loading') this.state.set({ status: 'signedOut' });
    });
  }

  private async storedCredentials(key: string, tries = LOCKED_KEYCHAIN_TRIES): Promise<Credentials | undefined> {
    try {
      return credentials.safeParse(JSON.parse((await this.device.secrets.get(key)) ?? 'null')).data;
    } catch (error) {
      if (tries <= 1) throw error;
      await new Promise((resolve) => setTimeout(resolve, LOCKED_KEYCHAIN_RETRY_MS));
      return this.storedCredentials(key, tries - 1);
    }
  }

  private async open(initial: Credentials, user?: User): Promise<void> {
    const { device, diagnostics } = this;
    const report = (error: unknown): Promise<void> => diagnostics.report('crash', error);
    const onEnded = (ending: Ending): void => void this.end(api, ending).catch(report);
    const api: SignedInApi = new SignedInApi(this.client, initial, onEnded);
    const workspace = await openWorkspace({ device, api, diagnostics, onEnded }, user);
    // The keychain outlives an uninstall, and the database does not.
    if (!workspace) return device.secrets.remove(CREDENTIALS_KEY);

    api.credentials.subscribe(() => {
      if (this.state.get().workspace === workspace)
        device.secrets.set(CREDENTIALS_KEY, JSON.stringify(api.credentials.get())).catch(report);
    });
    const followLocale = (): void => this.locale.set(workspace.user.get().locale);
    workspace.user.subscribe(followLocale);
    followLocale();
    this.state.set({ status: 'signedIn', workspace });
  }

  /** A sign-in that has merely expired keeps everything. Signing out and deactivation wipe it all. */
  private end(api: SignedInApi | undefined, ending?: Ending): Promise<void> {
    return this.inTurn(async () => {
      const { workspace } = this.state.get();
      if (!workspace || workspace.api !== api) return;
      this.state.set({ status: 'signedOut', ending });
      this.temporaryPassword = '';
      const { secrets } = this.device;
      if (ending === 'expired') {
        await Promise.all([workspace.close(), secrets.remove(CREDENTIALS_KEY)]);
      } else {
        const leaving = api.credentials.get();
        await Promise.allSettled([secrets.set(LEAVING_KEY, JSON.stringify(leaving)), workspace.close()]);
        await this.wipe(leaving);
      }
    });
  }

  private async wipe({ userId, refreshToken }: Credentials): Promise<void> {
    const { secrets } = this.device;
    await Promise.all([
      wipeWorkspace(this.device, userId),
      secrets.set(REVOKE_KEY, refreshToken),
      secrets.remove(CREDENTIALS_KEY),
    ]);
    await secrets.remove(LEAVING_KEY);
    this.revoke().catch(() => undefined);
  }

  /** Ends the session on the server too, and its push token with it. Without a signal, this is tried again later. */
  private async revoke(): Promise<void> {
    const refreshToken = await this.device.secrets.get(REVOKE_KEY);
    if (!refreshToken) return;
    await this.client.request({ method: 'POST', path: '/auth/logout', body: { refreshToken }, answer: z.undefined() });
    await this.device.secrets.remove(REVOKE_KEY);
  }
}
