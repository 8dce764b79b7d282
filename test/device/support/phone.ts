import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { PASSWORD } from '@/dev/server/caller';
import { listRecords } from '@/services/cache/records';
import { Session } from '@/services/session';
import { Store } from '@/services/store';
import { filesIn, temporaryFolder } from '../../support/company';
import { openLink } from '../../support/link';
import { jpeg } from '../../support/samples';
import { nodeFiles, nodeSqlite } from './storage';
import { keychain, notificationCentre, Run } from './system';

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });

/** The app's real services on a device made of Node's parts. What a phone keeps between launches, this keeps. */
class Phone {
  disk = { freeBytes: Infinity };
  secrets = keychain();
  notifier = notificationCentre();
  network = new Store({ unmetered: true });
  inFront = new Store(true);
  clearImages = vi.fn(async () => undefined);
  beforeSql = () => undefined;

  constructor(link, folder) {
    Object.assign(this, { link, folder, appFolder: join(folder, 'app'), cacheFolder: join(folder, 'cache') });
  }

  get state() {
    return this.session.state.get();
  }

  get workspace() {
    return this.state.workspace;
  }

  get outbox() {
    return this.workspace.outbox.items.get();
  }

  deviceFor(run) {
    const { appFolder, network, inFront } = this;
    const open = async (name) => {
      const db = nodeSqlite(join(appFolder, name), (sql, values) => this.beforeSql(sql, values));
      run.cleanUps.push(db.closeAsync);
      return run.guard(db);
    };
    return {
      serverUrl: this.link.url,
      about: { platform: 'android', appVersion: '1.0.0' },
      databases: run.guard({ open, remove: async (name) => rmSync(join(appFolder, name)) }),
      secrets: run.guard(this.secrets),
      files: run.guard(nodeFiles(appFolder, this.disk)),
      notifier: { ...run.guard(this.notifier), onOpen: this.notifier.onOpen },
      viewer: { open: async () => undefined, share: async () => undefined },
      surroundings: {
        onNetwork(handler) {
          queueMicrotask(() => handler(network.get()));
          return network.subscribe(() => run.alive && handler(network.get()));
        },
        onForeground: (handler) => inFront.subscribe(() => run.alive && handler(inFront.get())),
      },
      newId: randomUUID,
      fetch: (url, init) => fetch(url, init),
      clearImages: this.clearImages,
      onCrash: () => undefined,
    };
  }

  /** Kills the app if it is running, and starts it. */
  async launch() {
    this.run?.kill();
    await mkdir(this.appFolder, { recursive: true });
    this.run = new Run();
    const session = (this.session = new Session(this.deviceFor(this.run), 'en'));
    // A real process takes its timers and sockets with it.
    this.run.cleanUps.push(session.start(), () => {
      const { sync, sender, downloads } = session.state.get().workspace ?? {};
      [sync, sender, downloads].forEach((worker) => worker?.stop());
    });
    await eventually(() => expect(this.state.status).not.toBe('loading'));
  }

  async signIn({ user }) {
    await this.session.signIn({ accountId: user.email, password: PASSWORD });
    await this.sync();
  }

  /** Syncs, and waits for downloads and reminders to have taken notice. */
  async sync() {
    const { sync, downloads, reminders } = this.workspace;
    await sync.now();
    await Promise.all([downloads.reconcile(), reminders.reconcile()]);
  }

  /** Pulls to refresh until only refused items are left in the outbox. */
  drain() {
    return eventually(async () => {
      await this.workspace.refresh();
      expect(this.outbox.filter(({ state }) => state !== 'refused')).toEqual([]);
    });
  }

  records(kind, filter) {
    return listRecords(this.workspace.db, kind, filter);
  }

  /** Queues a command as a form does, with its draft. */
  async submit(command, draft = command.body) {
    const { kept, outbox } = this.workspace;
    await kept.set('draft:form', draft);
    await outbox.add([command], 'form');
  }

  /** Leaves a file in the cache folder, as a picker does. */
  async pick(bytes) {
    const path = join(this.cacheFolder, randomUUID());
    await mkdir(this.cacheFolder, { recursive: true });
    await writeFile(path, bytes);
    return pathToFileURL(path).href;
  }

  async pickPhoto() {
    const image = { uri: await this.pick(await jpeg()), width: 64, height: 48 };
    return this.workspace.attachments.keepPhoto(image, new Date().toISOString());
  }

  /** The bytes that a viewer would be given, or null if the document does not count as downloaded. */
  async open(document) {
    const path = await this.workspace.shelf.find(document);
    return path && readFile(join(this.appFolder, path));
  }

  async files(containing = '') {
    const paths = (await filesIn(this.appFolder)).map((path) => relative(this.appFolder, path));
    return paths.filter((path) => path.includes(containing));
  }

  /** As an update of the app may do on iOS. */
  async moveAppFolder() {
    this.run.kill();
    const moved = join(this.folder, randomUUID());
    await rename(this.appFolder, moved);
    this.appFolder = moved;
  }

  /** The server will refuse the access token, which the device still takes for fresh. */
  spoilAccessToken() {
    const { credentials } = this.workspace.api;
    credentials.set({ ...credentials.get(), accessToken: 'expired' });
  }
}

/** A phone on which `person` has signed in and synced. It lasts for the present test. */
export async function phoneOf(person) {
  const phone = new Phone(await openLink(person.url), await temporaryFolder());
  onTestFinished(async () => {
    phone.run.kill();
    phone.link.close();
    await rm(phone.folder, { recursive: true, force: true });
  });
  await phone.launch();
  await phone.signIn(person);
  return phone;
}
