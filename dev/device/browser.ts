import type { Ports } from '@/contexts/PortsContext';
import { commonPorts } from '@/services/device/expoCommon';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserNotifier } from './browserNotifier';

/** A download stands in for both the system's viewer and its share sheet. */
async function save(path: string): Promise<void> {
  const link = Object.assign(document.createElement('a'), {
    href: await browserFiles.uri(path),
    download: path.split('/').at(-1),
  });
  link.click();
}

/**
 * On a phone, a screen keeps its layout behind the next one. In a browser the router takes it away, and a list whose rows
 * then measure nothing draws every one of them.
 */
function keepCoveredScreensLaidOut(): void {
  const textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

export function browserPorts(serverUrl: string): Ports {
  keepCoveredScreensLaidOut();
  return {
    DatePicker: BrowserDatePicker,
    device: {
      ...commonPorts(serverUrl),
      secrets: {
        get: async (key) => localStorage.getItem(key),
        set: async (key, value) => localStorage.setItem(key, value),
        remove: async (key) => localStorage.removeItem(key),
      },
      files: browserFiles,
      viewer: { open: save, share: save },
      notifier: browserNotifier(),
      onCrash: (handler) => addEventListener('error', ({ error }) => void handler(error)),
    },
  };
}
