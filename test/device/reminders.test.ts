import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { startCompany } from '../support/company';
import { inHours } from '../support/house';
import { withClock } from './support/clock';
import { eventually, phoneOf } from './support/phone';

const HOUR_MS = 3_600_000;

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});
afterEach(() => vi.unstubAllEnvs());

const hoursBefore = ({ notifier }, { startAt }) =>
  notifier.scheduled.map(({ at }) => (Date.parse(startAt) - at.getTime()) / HOUR_MS);

async function reminded() {
  const house = await company.house();
  const appointment = await house.appointment();
  const phone = await phoneOf(house.customer);
  expect(hoursBefore(phone, appointment)).toEqual([24, 2]);
  const move = (body) => house.staff.post(`/appointments/${appointment.id}/status`, body);
  const prefer = (body) => phone.submit({ type: 'setPreferences', targetId: house.customer.user.id, body });
  return { house, appointment, phone, move, prefer };
}

/** 07:00 UTC on the last Sunday of next year's March, six hours after London's clocks go forward. */
function morningOfClockChange() {
  const day = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 2, 31, 7));
  return day.setUTCDate(31 - day.getUTCDay());
}

describe.each([
  ['Asia/Bangkok', { 24: 14, 2: 12 }],
  ['Europe/London', { 24: 7, 2: 6 }],
])('on a device in %s', (zone, localHour) => {
  const start = morningOfClockChange();
  let house, appointment;
  beforeAll(async () => {
    house = await company.house();
    appointment = await house.appointment(0, { startAt: new Date(start), endAt: new Date(start + HOUR_MS) });
  });

  test.each([
    [25, [24, 2]],
    [24, [2]],
    [3, [2]],
    [2, []],
    [1, []],
  ])('an appointment %i h ahead is reminded of %j h before', async (hoursAhead, expected) => {
    vi.stubEnv('TZ', zone);
    const stoppedClock = () => start - hoursAhead * HOUR_MS;
    const phone = await withClock(stoppedClock, () => phoneOf(house.customer));
    const { scheduled } = phone.notifier;
    expect(await phone.records('appointment')).toEqual([appointment]);
    expect(hoursBefore(phone, appointment)).toEqual(expected);
    expect(scheduled.map(({ at }) => at.getHours())).toEqual(expected.map((hours) => localHour[hours]));
    for (const reminder of scheduled)
      expect(reminder).toMatchObject({ targetId: appointment.id, body: expect.stringContaining('14:00') });
  });
});

test('confirming, syncing and restarting double nothing', async () => {
  const { house, phone, appointment } = await reminded();
  await house.customer.post(`/appointments/${appointment.id}/status`, { status: 'confirmed' });
  await phone.launch();
  await Promise.all([phone.sync(), phone.sync()]);
  expect(hoursBefore(phone, appointment)).toEqual([24, 2]);
});

test('a moved appointment has reminders for its new time only', async () => {
  const { phone, move } = await reminded();
  const moved = await move({ status: 'proposed', startAt: inHours(100), endAt: inHours(101) });
  await eventually(() => expect(hoursBefore(phone, moved)).toEqual([24, 2]));
});

test.each([
  ['cancelling', ({ move }) => move({ status: 'cancelled' })],
  ['losing the membership', ({ house }) => house.remove(house.customer)],
  ['signing out', ({ phone }) => phone.session.signOut()],
])('%s leaves none', async (_, act) => {
  const scene = await reminded();
  await act(scene);
  await eventually(() => expect(scene.phone.notifier.scheduled).toEqual([]));
});

test('signing out while the system is taking a reminder leaves none', async () => {
  const house = await company.house();
  const phone = await phoneOf(house.customer);
  const { schedule } = phone.notifier;
  let finish;
  phone.notifier.schedule = (reminder) => new Promise((resolve) => (finish = () => resolve(schedule(reminder))));
  await house.appointment();
  await eventually(() => expect(finish).toBeDefined());
  await Promise.all([phone.session.signOut(), sleep(100).then(finish)]);
  expect(phone.notifier.scheduled).toEqual([]);
});

test('the toggle takes them away and brings them back, with no signal', async () => {
  const { phone, appointment, prefer } = await reminded();
  phone.link.cut();
  await prefer({ mutedKinds: ['appointment'] });
  await eventually(() => expect(phone.notifier.scheduled).toEqual([]));
  await prefer({ mutedKinds: [] });
  await eventually(() => expect(hoursBefore(phone, appointment)).toEqual([24, 2]));
});

test('a change of language rewrites them', async () => {
  const { phone, prefer } = await reminded();
  await prefer({ locale: 'th' });
  const inThai = { title: expect.stringMatching(/[ก-ฮ]/) };
  await eventually(() => expect(phone.notifier.scheduled).toMatchObject([inThai, inThai]));
});

test('forty appointments give the soonest 60, topped up as room is made', async () => {
  const house = await company.house();
  const appointments = [];
  for (let index = 0; index < 40; index++) appointments.push(await house.appointment(48 + index * 5));
  const soonest = (list) =>
    list
      .flatMap(({ startAt }) => [24, 2].map((hours) => new Date(Date.parse(startAt) - hours * HOUR_MS).toISOString()))
      .sort()
      .slice(0, 60);
  const phone = await phoneOf(house.customer);
  const times = () => phone.notifier.scheduled.map(({ at }) => at.toISOString()).sort();
  expect(times()).toEqual(soonest(appointments));

  await house.staff.post(`/appointments/${appointments[0].id}/status`, { status: 'cancelled' });
  await eventually(() => expect(times()).toEqual(soonest(appointments.slice(1))));
});

test('permission is asked for once, when first needed; a refusal is shown until the settings allow it', async () => {
  const house = await company.house();
  const phone = await phoneOf(house.customer);
  expect(phone.notifier.timesAsked).toBe(0);
  phone.notifier.answer = 'denied';
  const appointment = await house.appointment();
  await phone.sync();
  await phone.launch();
  await phone.sync();
  expect(phone.notifier).toMatchObject({ timesAsked: 1, scheduled: [] });
  expect(phone.workspace.reminders.blocked.get()).toBe(true);

  phone.inFront.set(false);
  phone.notifier.status = 'granted';
  phone.inFront.set(true);
  await eventually(() => expect(hoursBefore(phone, appointment)).toEqual([24, 2]));
  expect(phone.workspace.reminders.blocked.get()).toBe(false);
});
