import { beforeEach, expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { problemText } from '@/locales/problems';
import { memorySite, ok } from '../../memory/site';
import { launch, press, signIn } from '../support/app';

let site;
beforeEach(async () => {
  site = await memorySite();
});

test('a customer with one house signs in to its Project home', async () => {
  await ok(site.start());
  await ok(site.staff.send('POST', `${site.projectPath}/updates`, { text: 'Piles delivered' }));
  launch(site);
  await signIn(site.customer);
  expect(await screen.findByText('Baan Suan')).toBeOnTheScreen();
  expect(await screen.findByText('Piles delivered')).toBeOnTheScreen();
  expect(await screen.findByText('20%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '+ Update' })).toBeNull();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('a wrong password is refused, and the account stays typed', async () => {
  launch(site);
  await signIn(site.customer, 'wrong1234');
  expect(await screen.findByText(problemText({ code: 'wrong_credentials' }, 'en'))).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail or phone')).toHaveDisplayValue('customer@example.com');
});

test('signing in asks for a signal, and works once there is one', async () => {
  const network = launch(site);
  network.setOnline(false);
  await signIn(site.customer);
  expect(await screen.findByText('Connect to sign in.')).toBeOnTheScreen();
  network.setOnline(true);
  await press('Sign in');
  expect(await screen.findByText('Baan Suan')).toBeOnTheScreen();
});
