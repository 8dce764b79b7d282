import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { createExpoNotifier } from '@/services/device/expoNotifier';

// jest-expo has no stand-in for Android's channel manager, without which the module cannot be imported.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const target = { kind: 'appointment', targetId: randomUUID() };
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

let notifier, subscription;
beforeEach(() => {
  jest.clearAllMocks();
  subscription = { remove: jest.fn() };
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  notifier = createExpoNotifier();
});

test('a reminder shows while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j counts as %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  Notifications.requestPermissionsAsync.mockResolvedValue(answer);
  expect(await notifier.permission()).toBe(permission);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await notifier.askPermission()).toBe(permission);
});

test('a reminder is set for its date on the named channel, and a tap on it opens its record', async () => {
  const at = new Date('2027-03-01T02:00:00Z');
  await notifier.nameChannel('Reminders');
  await notifier.schedule({ id: 'visit', at, title: 'Inspection', body: 'Tomorrow', ...target });
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({
    identifier: 'visit',
    content: { title: 'Inspection', body: 'Tomorrow' },
    trigger: { type: 'date', date: at, channelId },
  });

  const open = jest.fn();
  const stop = notifier.onOpen(open);
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  onTap(tapOn({ kind: 'unknown' }));
  onTap(tapOn(request.content.data));
  expect(open.mock.calls).toEqual([[target]]);
  stop();
  expect(subscription.remove).toHaveBeenCalled();
});

test('the tap that started the app is reported, then forgotten', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn(target));
  const open = jest.fn();
  notifier.onOpen(open);
  expect(open.mock.calls).toEqual([[target]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
