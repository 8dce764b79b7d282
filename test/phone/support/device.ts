import { randomUUID } from 'node:crypto';
import { Database } from 'node-sqlite3-wasm';
import { Platform } from 'react-native';
import { expoFiles } from '@/services/device/expoFiles';

const nothing = async () => undefined;
const never = () => () => undefined;
const unserved = () => Promise.reject(new Error('The in-memory server has no files'));

/** Real SQLite, in memory. A database lasts until it is removed. */
function databases() {
  const byName = new Map();
  return {
    async open(name) {
      if (!byName.has(name)) byName.set(name, new Database());
      const db = byName.get(name);
      return {
        execAsync: async (sql) => db.exec(sql),
        runAsync: async (sql, values) => db.run(sql, values),
        getAllAsync: async (sql, values) => db.all(sql, values),
        closeAsync: nothing,
      };
    },
    async remove(name) {
      byName.get(name)?.close();
      byName.delete(name);
    },
  };
}

export function testDevice(network) {
  const secrets = new Map();
  return {
    serverUrl: 'https://saoek.invalid',
    about: { platform: Platform.OS, appVersion: '1.0.0' },
    databases: databases(),
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    files: expoFiles,
    viewer: { open: unserved, share: unserved },
    notifier: {
      permission: async () => 'granted',
      askPermission: async () => 'granted',
      scheduledIds: async () => [],
      openSettings: nothing,
      nameChannel: nothing,
      schedule: nothing,
      cancel: nothing,
      clear: nothing,
      onOpen: never,
    },
    surroundings: { onNetwork: (handler) => network.watch(handler), onForeground: never },
    newId: () => randomUUID(),
    fetch: unserved,
    clearImages: nothing,
    onCrash: () => undefined,
  };
}
