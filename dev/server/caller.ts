import type { IssuedPassword, NewUser, SignedIn, User } from '@/domain/accounts';
import { createAccount } from '@/server/accounts/accounts';
import { temporaryPassword } from '@/server/auth/passwords';
import type { DevServer } from './devServer';

/** The password of every demo and test login. */
export const PASSWORD = 'saoek1234';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** JSON, or else the bytes. */
  body: Body;
}

export function formOf(fields: Record<string, string>, bytes: Uint8Array, fileName = 'file'): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([new Uint8Array(bytes)]), fileName);
  return form;
}

/** Calls the API as one user, or as nobody. */
export class Caller {
  readonly url: string;
  session?: SignedIn;

  constructor(url: string, session?: SignedIn) {
    this.url = url;
    this.session = session;
  }

  get user(): User {
    if (!this.session) throw new Error('This caller has not signed in');
    return this.session.user;
  }

  async send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(this.session && { Authorization: `Bearer ${this.session.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: gotJson ? JSON.parse(bytes.toString()) : bytes };
  }

  /** Throws unless the server says yes. */
  async ok<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const reply = await this.send<Body>(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  readonly get = <Body>(path: string): Promise<Body> => this.ok('GET', path);
  readonly post = <Body>(path: string, body?: unknown): Promise<Body> => this.ok('POST', path, body);
  readonly list = async <Item>(path: string): Promise<Item[]> => (await this.get<{ items: Item[] }>(path)).items;
}

export async function signIn(
  url: string,
  accountId: string | null,
  password: string | null = PASSWORD,
): Promise<Caller> {
  return new Caller(url, await new Caller(url).post('/auth/login', { accountId, password }));
}

/** Signs in with a temporary password, and replaces it. */
export async function firstSignIn(
  url: string,
  { user, temporaryPassword: currentPassword }: IssuedPassword,
): Promise<Caller> {
  const caller = await signIn(url, user.email ?? user.phone, currentPassword);
  return new Caller(url, await caller.post('/auth/password', { currentPassword, newPassword: PASSWORD }));
}

export async function firstAdmin({ url, service }: DevServer, details: Omit<NewUser, 'role'>): Promise<Caller> {
  const { password, hash } = await temporaryPassword();
  const user = await createAccount(service.db, { ...details, role: 'admin' }, hash, service.now().toISOString());
  return firstSignIn(url, { user, temporaryPassword: password });
}

export async function enrol(admin: Caller, details: NewUser): Promise<Caller> {
  return firstSignIn(admin.url, await admin.post('/users', details));
}
