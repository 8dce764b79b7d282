import type { PushMessage } from '@/domain/notifications';
import type { PushGateway } from '@/services/device/ports';

const POLL_MS = 1000;

/** Fires the pushes that the dev server has queued for this device. It works only while the app is open. */
export function localPushGateway(serverUrl: string): PushGateway {
  const receivers = new Set<(message: PushMessage) => void>();
  let registered: string | undefined;

  async function poll(token: string): Promise<void> {
    if (token !== registered) return;
    const messages: PushMessage[] = await fetch(`${serverUrl}/dev/pushes/${token}`, { method: 'POST' })
      .then((response) => response.json())
      .catch(() => []);
    messages.forEach((message) => receivers.forEach((receive) => receive(message)));
    setTimeout(poll, POLL_MS, token);
  }

  return {
    async register(token) {
      if (token === registered) return;
      registered = token;
      void poll(token);
    },
    onReceive(handler) {
      receivers.add(handler);
      return () => receivers.delete(handler);
    },
    // There is no system tray to tap a push in. The app shows each one itself, and opens it from there.
    onOpen: () => () => undefined,
  };
}
