import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { memorySite, ok } from '../../memory/site';
import { fill, launchAs, press } from '../support/app';

const TEXT = 'Slab poured';

let site, network;
beforeEach(async () => {
  site = await memorySite();
  network = await launchAs(site, site.staff);
});

async function postUpdate() {
  await press('+ Update');
  await fill('What happened on site?', TEXT);
  await press('Post update');
}

const posts = () => network.arrived.filter((line) => line === `POST ${site.projectPath}/updates`);

async function expectOneDelivered() {
  await waitFor(() => expect(site.server.all('update')).toHaveLength(1));
  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  // Long enough for any retry that was left behind to go.
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(site.server.all('update')).toMatchObject([{ text: TEXT, authorId: site.staff.user.id }]);
  expect(screen.getAllByText(TEXT)).toHaveLength(1);
}

test('an update posted offline shows as Pending, and arrives once when the signal returns', async () => {
  await act(async () => network.setOnline(false));
  await postUpdate();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(site.server.all('update')).toEqual([]);

  await act(async () => network.setOnline(true));
  await expectOneDelivered();
  expect(posts()).toHaveLength(1);
});

test('an update whose answer is lost is sent again, and stored once', async () => {
  network.answersToLose = 1;
  await postUpdate();
  await expectOneDelivered();
  expect(posts()).toHaveLength(2);
  expect(screen.queryByText('1 item was not sent')).toBeNull();
});

test('an expired access token is renewed, and the update goes without a new sign-in', async () => {
  site.server.accessTokens.clear();
  await postUpdate();
  await expectOneDelivered();
  expect(network.arrived.filter((line) => line.includes('/auth/'))).toEqual(['POST /auth/login', 'POST /auth/refresh']);
});

test('an update posted from another device appears by itself', async () => {
  await ok(site.staff.send('POST', `${site.projectPath}/updates`, { text: TEXT }));
  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});
