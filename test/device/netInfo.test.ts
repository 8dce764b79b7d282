import NetInfo from '@react-native-community/netinfo';
import { beforeAll, expect, test, vi } from 'vitest';
import { commonPorts } from '@/services/device/expoCommon';
import { startCompany } from '../support/company';
import { update } from './support/commands';
import { phoneOf } from './support/phone';

// NetInfo can say for good that there is no network while there is one. The port over it is the phone's own.
vi.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { none: 'none', cellular: 'cellular' },
  default: {
    configure: () => undefined,
    addEventListener: vi.fn((listener) => {
      queueMicrotask(() => listener({ type: 'none', isConnected: false, isInternetReachable: false, details: null }));
      return () => undefined;
    }),
  },
}));
vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { addEventListener: () => ({ remove: () => undefined }) },
}));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-crypto', () => ({ randomUUID: undefined }));
vi.mock('expo-image', () => ({}));
vi.mock('expo-sqlite', () => ({}));
vi.mock('expo/fetch', () => ({ fetch: undefined }));

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

test('NetInfo says offline but the server answers: sign-in, Retry and a download work', async () => {
  const house = await company.house();
  const document = await house.document();
  const phone = await phoneOf(house.staff);
  await phone.session.signOut();
  const [deviceFor, { surroundings }] = [phone.deviceFor.bind(phone), commonPorts(phone.link.url)];
  phone.deviceFor = (run) => ({ ...deviceFor(run), surroundings });
  await phone.launch();

  await phone.signIn(house.staff);
  expect(NetInfo.addEventListener).toHaveBeenCalled();
  expect(await phone.records('project')).toMatchObject([{ id: house.id }]);

  const { sync, refresh, downloads } = phone.workspace;
  phone.link.cut();
  await phone.submit(update(house, 'Roof on'));
  await refresh();
  expect(sync.online.get()).toBe(false);

  phone.link.restore();
  await refresh();
  expect(sync.online.get()).toBe(true);
  await phone.drain();
  expect(await house.list('updates')).toMatchObject([{ text: 'Roof on' }]);

  await downloads.request(document.id);
  expect(await phone.open(document)).toHaveLength(document.sizeBytes);
});
