import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { enrol, firstAdmin } from '@/dev/server/caller';
import { startDevServer } from '@/dev/server/devServer';
import { dropDatabase, freshDatabase } from '@/dev/server/postgres';
import { House } from './house';

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'saoek-'));

export async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

/** An empty database and media folder. */
export async function newStorage() {
  const name = `saoek_test_${randomUUID().slice(0, 8)}`;
  const settings = {
    DATABASE_URL: await freshDatabase(name),
    MEDIA_DIR: await temporaryFolder(),
    TOKEN_SECRET: randomUUID(),
  };
  const remove = () => Promise.all([dropDatabase(name), rm(settings.MEDIA_DIR, { recursive: true, force: true })]);
  return { settings, remove };
}

export const projectInput = (weights = [25, 25, 25, 25]) => ({
  name: 'Test house',
  plotLabel: 'Plot 1',
  startDate: '2027-03-01',
  plannedEndDate: '2028-02-29',
  contractTotal: '1000000.00',
  stages: weights.map((weightPercent, index) => ({
    title: `Work ${index + 1}`,
    amount: `${weightPercent * 10_000}.00`,
    weightPercent,
    checklist: [{ text: 'First item' }, { text: 'Second item' }],
  })),
});

/** What tests do as an admin to set the scene. */
export function officeOf(admin) {
  const person = (role, details = {}) =>
    enrol(admin, { role, displayName: `Test ${role}`, email: `${randomUUID()}@example.com`, locale: 'en', ...details });

  async function house(details = {}, members = {}) {
    const project = await admin.post('/projects', { ...projectInput(), ...details });
    const [customer, staff] = await Promise.all(['customer', 'staff'].map((role) => members[role] ?? person(role)));
    const built = new House({ project, admin, customer, staff });
    await built.add(customer);
    await built.add(staff);
    return built;
  }

  return { admin, person, house };
}

/** The real server, in this process, on storage of its own, with one admin. */
export async function startCompany(environment = {}, overrides = {}) {
  const storage = await newStorage();
  const server = await startDevServer({ ...storage.settings, ...environment }, overrides);
  const admin = await firstAdmin(server, { displayName: 'Test admin', email: 'admin@example.com', locale: 'en' });
  return {
    ...server,
    ...officeOf(admin),
    db: server.service.db,
    settings: storage.settings,
    stop: () => server.stop().then(storage.remove),
  };
}
