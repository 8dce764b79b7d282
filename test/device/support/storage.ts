import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sqlite from 'node-sqlite3-wasm';

/** Real files under `root`. `disk.freeBytes` is how much more may be written. */
export function nodeFiles(root, disk) {
  const at = (path) => join(root, path);
  const read = (path) => fs.readFileSync(at(path));
  function withFolder(path) {
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    return at(path);
  }

  return {
    adopt: async (sourceUri, path) => fs.renameSync(fileURLToPath(sourceUri), withFolder(path)),
    async append(path, bytes) {
      const fitting = bytes.subarray(0, Math.min(bytes.length, disk.freeBytes));
      fs.appendFileSync(withFolder(path), fitting);
      disk.freeBytes -= fitting.length;
      if (fitting.length < bytes.length) throw new Error('No space left on device');
    },
    move: async (from, to) => fs.renameSync(at(from), withFolder(to)),
    remove: async (path) => fs.rmSync(at(path), { recursive: true, force: true }),
    size: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
    head: async (path, length) => read(path).subarray(0, length),
    sha256: async (path) => new Uint8Array(createHash('sha256').update(read(path)).digest()).buffer,
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    uri: async (path) => pathToFileURL(at(path)).href,
    formPart: async (path, type) => new Blob([read(path)], { type }),
  };
}

/** A real SQLite file. `beforeSql` may hold a statement up, or fail it. */
export function nodeSqlite(path, beforeSql) {
  const db = new sqlite.Database(path);
  // Tests end the app and never the machine, so nothing need wait for the disk.
  db.exec('pragma synchronous = off');
  const statement = (method) => async (sql, values) => {
    await beforeSql(sql, values);
    return db[method](sql, values);
  };
  return {
    execAsync: statement('exec'),
    runAsync: statement('run'),
    getAllAsync: statement('all'),
    closeAsync: async () => void (db.isOpen && db.close()),
  };
}
