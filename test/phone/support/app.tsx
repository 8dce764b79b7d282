import { router } from 'expo-router';
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PortsContext } from '@/contexts/PortsContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { housePlan, PASSWORD } from '../../memory/site';
import { testDevice } from './device';
import { Network } from './network';

// renderRouter fakes the clock, so this counts simulated time, which a slow machine does not use up.
configure({ asyncUtilTimeout: 12_000 });

/** Starts the app's real routes on a new device. */
export function launch({ server }) {
  const network = new Network(server);
  const ports = { device: testDevice(network), DatePicker: () => null };
  const wrapper = ({ children }) => (
    <PortsContext value={ports}>
      <SessionProvider>{children}</SessionProvider>
    </PortsContext>
  );
  renderRouter('./app', { wrapper });
  return network;
}

/** Where a sheet repeats the label of the button that opened it, this presses the sheet's. */
export async function press(name, role = 'button') {
  const buttons = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const visit = (path) => act(async () => router.push(path));

export async function signIn({ user }, password = PASSWORD) {
  await fill('E-mail or phone', user.email);
  await fill('Password', password);
  await press('Sign in');
}

/** Starts the app and signs in, as far as Project home. */
export async function launchAs(site, person) {
  const network = launch(site);
  await signIn(person);
  await screen.findByText(housePlan.name);
  return network;
}
