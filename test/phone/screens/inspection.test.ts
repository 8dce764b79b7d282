import { beforeEach, expect, test } from '@jest/globals';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { memorySite, ok } from '../../memory/site';
import { fill, launchAs, press, visit } from '../support/app';

let site, ready, network;
beforeEach(async () => {
  site = await memorySite();
  ready = await site.makeReady();
  network = await launchAs(site, site.customer);
  await visit(site.stagePath);
});

test('a defect needs ten characters, and then sends the stage to rework', async () => {
  await press('Report defects');
  await fill('What is wrong?', 'Crack');
  await press('Send report');
  expect(await screen.findByText('At least 10 characters')).toBeOnTheScreen();
  expect(network.arrived).not.toContain(`POST ${site.stagePath}/inspections`);

  await fill('What is wrong?', 'Crack in the east footing');
  await press('Send report');
  await waitFor(() => expect(site.server.all('stage')[0].status).toBe('rework'));
  expect(site.server.all('issue')).toMatchObject([{ title: 'Crack in the east footing', stageId: site.stage.id }]);
  expect(await screen.findByText('In rework')).toBeOnTheScreen();
});

test('Accept shows the amount, and accepts the stage once confirmed', async () => {
  await press('Accept');
  await fill('Signature note (optional)', 'Well built');
  expect(screen.getByText(/400,000/)).toBeOnTheScreen();
  expect(site.server.all('inspection')).toEqual([]);

  await press('Confirm acceptance');
  expect(await screen.findByText('Work accepted · Round 1')).toBeOnTheScreen();
  expect(site.server.all('inspection')).toMatchObject([
    { result: 'accepted', comment: 'Well built', customerId: site.customer.user.id },
  ]);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('an acceptance made offline waits, and gives way to a decision that reached the server first', async () => {
  await act(async () => network.setOnline(false));
  await press('Accept');
  await press('Confirm acceptance');
  expect(await screen.findByText(/Your acceptance is waiting to be sent/)).toBeOnTheScreen();
  expect(screen.queryByText(/Work accepted/)).toBeNull();

  await ok(site.decide(ready, { result: 'rejected', comment: 'The footing is cracked' }));
  await act(async () => network.setOnline(true));
  expect(await screen.findByText('1 item was not sent')).toBeOnTheScreen();
  expect(await screen.findByText('In rework')).toBeOnTheScreen();
  expect(site.server.all('inspection')).toMatchObject([{ result: 'rejected' }]);
});
