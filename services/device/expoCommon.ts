import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { fetch } from 'expo/fetch';
import { AppState, Platform } from 'react-native';
import { diagnostic } from '@/domain/diagnostics';
import type { Device } from './ports';

/** The ports whose Expo modules work wherever the app runs. */
export function commonPorts(serverUrl: string): Omit<Device, 'secrets' | 'files' | 'viewer' | 'notifier' | 'onCrash'> {
  // Left alone, NetInfo probes an address of Google's. Sync finds out by itself whether our server answers.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return {
    serverUrl,
    about: { platform: diagnostic.shape.platform.parse(Platform.OS), appVersion: Constants.expoConfig?.version ?? '0' },
    databases: { open: (name) => openDatabaseAsync(name), remove: (name) => deleteDatabaseAsync(name) },
    surroundings: {
      onNetwork: (handler) =>
        NetInfo.addEventListener(({ type, details }) => {
          handler({
            unmetered:
              type !== NetInfoStateType.cellular && type !== NetInfoStateType.none && !details?.isConnectionExpensive,
          });
        }),
      onForeground(handler) {
        const subscription = AppState.addEventListener('change', (state) => handler(state !== 'background'));
        return () => subscription.remove();
      },
    },
    newId: randomUUID,
    fetch: (url, init) => fetch(url, init),
    async clearImages() {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
