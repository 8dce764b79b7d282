import { z } from 'zod';
import type { User } from '@/domain/accounts';
import type { Ending, SignedInApi } from './api/signedInApi';
import { openLocalDatabase, type LocalDatabase } from './cache/database';
import { Kept } from './cache/kept';
import type { Device } from './device/ports';
import type { Diagnostics } from './diagnostics';
import { Downloads } from './downloads/downloads';
import { Shelf } from './downloads/shelf';
import { createAttachments, type Attachments } from './outbox/attachments';
import { Outbox } from './outbox/outbox';
import { Sender } from './outbox/sender';
import { createReminders, type Reminders } from './reminders';
import { Store } from './store';
import { Sync } from './sync';

/** All that one user has on this device. Each user has a database and a folder of their own, so none meets another's. */
export interface Workspace {
  /** With queued changes of language and toggles applied. */
  user: Store<User>;
  folder: string;
  api: SignedInApi;
  db: LocalDatabase;
  kept: Kept;
  attachments: Attachments;
  outbox: Outbox;
  sender: Sender;
  sync: Sync;
  shelf: Shelf;
  downloads: Downloads;
  reminders: Reminders;
  /** Syncs, and tries again whatever is waiting. */
  refresh(): Promise<void>;
  /** Stops all work and keeps everything, for this user's return. */
  close(): Promise<void>;
}

interface Parts {
  device: Device;
  api: SignedInApi;
  diagnostics: Diagnostics;
  onEnded: (ending: Ending) => void;
}

const databaseOf = (userId: string): string => `${userId}.db`;

/** A wipe that was cut short may have removed it already. Opening makes it anew, so a second failure is a real one. */
async function removeDatabase({ databases }: Device, name: string): Promise<void> {
  try {
    await databases.remove(name);
  } catch {
    await (await databases.open(name)).closeAsync();
    await databases.remove(name);
  }
}

/** Removes all that a user has on this device. Their workspace must be closed. */
export async function wipeWorkspace(device: Device, userId: string): Promise<void> {
  await Promise.all([
    removeDatabase(device, databaseOf(userId)),
    device.files.remove(userId),
    device.notifier.clear(),
    device.clearImages(),
  ]);
}

/** `signedIn` is the user whom the server has just named. Without one, null unless the device remembers its own. */
export async function openWorkspace(
  { device, api, diagnostics, onEnded }: Parts,
  signedIn?: User,
): Promise<Workspace | null> {
  const { files, notifier, surroundings, push } = device;
  const folder = api.credentials.get().userId;
  const db = await openLocalDatabase(await device.databases.open(databaseOf(folder)));
  const kept = await Kept.load(db);
  if (signedIn) await kept.set('user', signedIn);
  const known = kept.get('user');
  if (!known) return db.close().then(() => null);

  let closed = false;
  const onFailure = (error: unknown): void => void (closed || diagnostics.report('sync', error));
  const user = new Store(known);
  const attachments = createAttachments(device, db, `${folder}/queued`);
  const outbox = new Outbox({ db, kept, attachments, newId: device.newId });
  const sync = new Sync({ api, kept, outbox, onFailure, onDisabled: () => onEnded('disabled') });
  const sender = new Sender({ api, files, outbox }, () => void sync.now());
  const shelf = new Shelf(files, kept, `${folder}/documents`);
  const downloads = new Downloads({ api, db, files, kept, shelf });
  const reminders = createReminders(notifier, db, kept, user);

  let pushRegistered = false;
  async function registerPush(): Promise<void> {
    if (!push || pushRegistered) return;
    const token = kept.get('pushToken') ?? device.newId();
    await kept.set('pushToken', token);
    await push.register(token);
    await api.request({ method: 'PUT', path: `/me/push-tokens/${token}`, answer: z.undefined() });
    pushRegistered = true;
  }

  function hurry(): void {
    sender.hurry();
    downloads.hurry();
    registerPush().catch(onFailure);
  }

  function refresh(): Promise<void> {
    hurry();
    return sync.now();
  }

  let subscriptions: ((() => void) | undefined)[] | undefined;
  /** Until a temporary password is changed, the server allows nothing else. */
  function startOnceAllowed(): void {
    if (subscriptions || closed || user.get().mustChangePassword) return;
    subscriptions = [
      sync.online.subscribe(() => sync.online.get() && hurry()),
      push?.onReceive(() => void sync.now()),
      surroundings.onNetwork(({ unmetered }) => {
        downloads.unmetered.set(unmetered);
        void refresh();
      }),
      surroundings.onForeground((inFront) => {
        sync.setPaused(!inFront);
        if (inFront)
          Promise.all([refresh(), reminders.reconcile(), downloads.reconcile({ checkFiles: true })]).catch(onFailure);
      }),
    ];
    void sync.run();
    downloads.reconcile({ checkFiles: true }).catch(onFailure);
  }

  outbox.items.subscribe(() => {
    const queued = outbox.items
      .get()
      .map(({ command, state }) => command.type === 'setPreferences' && state !== 'refused' && command.body);
    const shown: User = Object.assign({}, kept.get('user'), ...queued);
    if (JSON.stringify(shown) !== JSON.stringify(user.get())) user.set(shown);
    startOnceAllowed();
    Promise.all([downloads.reconcile(), reminders.reconcile()]).catch(onFailure);
  });
  await attachments.sweep();
  await outbox.change(async () => undefined);

  async function close(): Promise<void> {
    closed = true;
    subscriptions?.forEach((unsubscribe) => unsubscribe?.());
    await Promise.all([sync, sender, reminders, downloads].map((worker) => worker.stop()));
    await db.close();
  }

  return {
    user,
    folder,
    api,
    db,
    kept,
    attachments,
    outbox,
    sender,
    sync,
    shelf,
    downloads,
    reminders,
    refresh,
    close,
  };
}
