import { rm } from 'node:fs/promises';
import { beforeAll, expect, test, vi } from 'vitest';
import { user } from '@/domain/accounts';
import { startCompany } from '../support/company';
import { answerWith, loseReply, onRequests } from '../support/link';
import { update } from './support/commands';
import { eventually, phoneOf } from './support/phone';

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

const whoAmI = ({ workspace }) => workspace.api.request({ path: '/me', answer: user });

async function signedIn() {
  const person = await company.person('customer');
  return { id: person.user.id, person, phone: await phoneOf(person) };
}

test('five calls that get 401 together share one refresh', async () => {
  const { id, phone } = await signedIn();
  phone.spoilAccessToken();
  const answers = await Promise.all(Array.from({ length: 5 }, () => whoAmI(phone)));
  expect(answers).toMatchObject(Array(5).fill({ id }));
  expect(phone.link.requests.filter((request) => request === 'GET /me')).toHaveLength(10);
  expect(phone.link.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  expect(phone.state.status).toBe('signedIn');
});

test.each([
  ['whose reply is lost', loseReply],
  ['that a proxy answers with 401', answerWith(401, '<h1>Unauthorized</h1>')],
])('a refresh %s signs nobody out, and is repeated', async (_, fault) => {
  const { id, phone } = await signedIn();
  phone.link.fault = onRequests(/refresh$/, fault, Infinity);
  phone.spoilAccessToken();
  await expect(whoAmI(phone)).rejects.toMatchObject({ failure: 'unreachable' });
  phone.link.fault = () => undefined;
  await eventually(async () => expect(await whoAmI(phone)).toMatchObject({ id }));
});

test('after a reinstall, the token left in the keychain is cleared', async () => {
  const { phone } = await signedIn();
  phone.run.kill();
  await rm(phone.appFolder, { recursive: true });
  expect(await phone.secrets.get('credentials')).not.toBeNull();
  await phone.launch();
  expect(phone.state.status).toBe('signedOut');
  expect(await phone.secrets.get('credentials')).toBeNull();
});

test('a keychain that is locked at launch is tried again', async () => {
  const { phone } = await signedIn();
  const { get } = phone.secrets;
  const unlock = vi.fn().mockRejectedValueOnce(new Error('User interaction is not allowed'));
  phone.secrets.get = async (key) => {
    if (key === 'credentials') await unlock();
    return get(key);
  };
  await phone.launch();
  expect(unlock).toHaveBeenCalledTimes(2);
  expect(phone.state.status).toBe('signedIn');
});

test('an expired sign-in keeps the outbox for its user, and from any other', async () => {
  const house = await company.house();
  const phone = await phoneOf(house.staff);
  phone.link.cut();
  await phone.submit(update(house));
  await company.db.run('delete from sessions where user_id = $1', house.staff.user.id);
  phone.link.restore();
  await phone.workspace.refresh();
  await eventually(() => expect(phone.state).toEqual({ status: 'signedOut', ending: 'expired' }));

  await phone.signIn(house.customer);
  expect(phone.outbox).toEqual([]);
  expect(await phone.records('update')).toEqual([]);
  await phone.session.signOut();
  expect(await house.list('updates')).toEqual([]);

  await phone.signIn(house.staff);
  await phone.drain();
  expect(await house.list('updates')).toMatchObject([{ authorId: house.staff.user.id }]);
});

test('a disabled account is named as such even when its token had expired', async () => {
  const { id, phone } = await signedIn();
  phone.link.cut();
  phone.spoilAccessToken();
  await company.admin.ok('PATCH', `/users/${id}`, { active: false });
  phone.link.restore();
  await phone.workspace.refresh();
  await eventually(() => expect(phone.state).toEqual({ status: 'signedOut', ending: 'disabled' }));
});

test('a sign-out with no signal reaches the server when the network returns', async () => {
  const { person, phone } = await signedIn();
  const { refreshToken } = phone.workspace.api.credentials.get();
  const refreshStatus = async () => (await person.send('POST', '/auth/refresh', { refreshToken })).status;
  phone.link.cut();
  await phone.session.signOut();
  expect(await refreshStatus()).toBe(200);
  phone.link.restore();
  phone.network.set({ unmetered: false });
  await eventually(async () => expect(await refreshStatus()).toBe(401));
});

test('a sign-out that is cut short by the app’s end is finished at the next launch', async () => {
  const house = await company.house();
  const [document] = await Promise.all([house.document(), house.appointment()]);
  const phone = await phoneOf(house.customer);
  for (let calls = 0, finished = false; !finished; calls++) {
    if (!phone.workspace) await phone.signIn(house.customer);
    await phone.sync();
    await phone.workspace.downloads.request(document.id);
    phone.run.callsLeft = calls;
    finished = await Promise.race([phone.session.signOut().then(() => true), phone.run.ended]);
    await phone.launch();
    // Killed before its first step, the sign-out has not happened at all.
    if (phone.workspace) continue;
    expect(await phone.files()).toEqual([]);
    expect(phone.notifier.scheduled).toEqual([]);
  }
  expect(phone.state.status).toBe('signedOut');
});
