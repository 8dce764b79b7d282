import * as SecureStore from 'expo-secure-store';
import { commonPorts } from './expoCommon';
import { expoFiles } from './expoFiles';
import { createExpoNotifier } from './expoNotifier';
import { expoViewer } from './expoViewer';
import type { Device } from './ports';

// Readable while the phone is locked, and never carried to another phone by a backup.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An iPhone, an iPad or an Android device. */
export function phoneDevice(serverUrl: string): Device {
  return {
    ...commonPorts(serverUrl),
    secrets: {
      get: (key) => SecureStore.getItemAsync(key, keychain),
      set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
      remove: (key) => SecureStore.deleteItemAsync(key, keychain),
    },
    files: expoFiles,
    viewer: expoViewer,
    notifier: createExpoNotifier(),
    onCrash(handler) {
      const endApp = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => void handler(error).finally(() => endApp(error, isFatal)));
    },
  };
}
