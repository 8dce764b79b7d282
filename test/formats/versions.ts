import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sha256 } from './records';

/** The folders beside this file that each hold what one released version stored. */
export const versions = readdirSync(__dirname).filter((name) => /^v\d+$/.test(name));

/** What a phone shows its user with no signal, read through the app's services. Files stand as their hashes. */
export async function phoneContents(phone) {
  const { db, kept, user } = phone.workspace;
  const contents = {
    user: user.get(),
    records: {},
    outbox: phone.outbox.map(({ command, ...item }) => ({ ...item, type: command.type })),
    drafts: Object.fromEntries(Object.entries(kept.values.get()).filter(([key, value]) => /^draft:/.test(key) && value)),
    downloads: {},
    queuedFiles: [],
  };
  for (const { kind } of await db.all('select distinct kind from records'))
    contents.records[kind] = await phone.records(kind);
  for (const document of contents.records.document) {
    const bytes = await phone.open(document);
    if (bytes) contents.downloads[document.id] = sha256(bytes);
  }
  for (const path of (await phone.files('queued')).sort())
    contents.queuedFiles.push(sha256(await readFile(join(phone.appFolder, path))));
  return contents;
}
