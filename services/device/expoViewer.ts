import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileAt } from './expoFiles';
import type { Viewer } from './ports';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const share: Viewer['share'] = (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType });

export const expoViewer: Viewer = {
  share,

  // iOS offers its viewers in the share sheet. Android's sheet has none, and its intent fails if no app takes the type.
  async open(path, type) {
    if (Platform.OS !== 'android') return share(path, type);
    const intent = { data: fileAt(path).contentUri, type, flags: FLAG_GRANT_READ_URI_PERMISSION };
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => share(path, type));
  },
};
