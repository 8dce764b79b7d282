import type { Diagnostic } from '@/domain/diagnostics';
import type { PushMessage, Target } from '@/domain/notifications';

type Unsubscribe = () => void;
export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Sqlite {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<Sqlite>;
  /** Fails if the database is open, or is not there. */
  remove(name: string): Promise<void>;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Storage that the system never purges. Paths are relative, because an update can move the app's folder. */
export interface Files {
  /** Takes over a picker's temporary file. */
  adopt(sourceUri: string, path: string): Promise<void>;
  /** Creates the file if need be. */
  append(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Replaces whatever is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it, if it is there. */
  remove(path: string): Promise<void>;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  head(path: string, length: number): Promise<Uint8Array>;
  sha256(path: string): Promise<ArrayBuffer>;
  /** The names in a folder; none if it is not there. */
  list(folder: string): Promise<string[]>;
  /** For an image view. */
  uri(path: string): Promise<string>;
  /** For a FormData. */
  formPart(path: string, mime: string): Promise<Blob>;
}

export interface Viewer {
  /** Opens the system's viewer or, where there is none, the share sheet. */
  open(path: string, mime: string): Promise<void>;
  share(path: string, mime: string): Promise<void>;
}

export interface Reminder extends PushMessage {
  id: string;
  at: Date;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Notifications that the device shows by itself, even while the app is closed. */
export interface Notifier {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  openSettings(): Promise<void>;
  /** What the system's settings call our reminders. It must be set before asking or scheduling. */
  nameChannel(name: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every reminder, and takes away those on show. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(handler: (target: Target) => void): Unsubscribe;
}

export interface PushGateway {
  /** From now on, this device gets what the server sends to `token`. */
  register(token: string): Promise<void>;
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  onOpen(handler: (target: Target) => void): Unsubscribe;
}

export interface Surroundings {
  /** Reports the present network at once, then each change. Whether the server answers is found by asking it. */
  onNetwork(handler: (network: { unmetered: boolean }) => void): Unsubscribe;
  onForeground(handler: (inFront: boolean) => void): Unsubscribe;
}

/** Everything that the app needs of the device it runs on. An entry point hands it in. */
export interface Device {
  serverUrl: string;
  about: Pick<Diagnostic, 'platform' | 'appVersion'>;
  databases: Databases;
  secrets: Secrets;
  files: Files;
  viewer: Viewer;
  notifier: Notifier;
  surroundings: Surroundings;
  push?: PushGateway;
  newId(): string;
  /** A fetch whose body can be read as it arrives. */
  fetch(url: string, init: { headers: Record<string, string>; signal: AbortSignal }): Promise<Response>;
  clearImages(): Promise<void>;
  /** The handler gets to finish before an uncaught error ends the app. */
  onCrash(handler: (error: unknown) => Promise<void>): void;
}
