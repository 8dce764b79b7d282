import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from 'expo-router/testing-library';
import { memorySite, ok } from '../../memory/site';
import { launchAs, press, visit } from '../support/app';

const MARK_READY = 'Mark ready for inspection';

let site;
beforeEach(async () => {
  site = await memorySite();
});

async function openStage() {
  await launchAs(site, site.staff);
  await visit(site.stagePath);
}

async function markReady() {
  await press(MARK_READY);
  await screen.findByText('The homeowner is asked to inspect, and the checklist is locked.');
  await press(MARK_READY);
  await waitFor(() => expect(site.server.all('stage')[0].status).toBe('ready_for_inspection'));
}

test('an open defect blocks Mark ready until it is resolved', async () => {
  const { issueIds } = await site.reject('The footing is cracked');
  await openStage();
  expect(await screen.findByText('1 defect must be resolved first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: MARK_READY })).toBeDisabled();

  await ok(site.moveIssue(issueIds[0], 'resolved'));
  await markReady();
});

test('unticked items block Mark ready until they are ticked', async () => {
  await ok(site.start());
  await openStage();
  expect(await screen.findByText('2 checklist items are not ticked yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: MARK_READY })).toBeDisabled();

  await press('Piles driven', 'checkbox');
  await press('Footings cast', 'checkbox');
  await markReady();
});
