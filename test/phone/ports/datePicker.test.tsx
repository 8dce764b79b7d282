import { expect, jest, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PhoneDatePicker } from '@/components/form/PhoneDatePicker';
import { PortsContext } from '@/contexts/PortsContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { testDevice } from '../support/device';
import { Network } from '../support/network';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const systemPicker = () => DateTimePicker.mock.lastCall[0];
const choose = (instant) => act(() => systemPicker().onValueChange({}, new Date(instant)));

function open({ withTime }) {
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  render(
    <PortsContext value={{ device: testDevice(new Network()) }}>
      <SessionProvider>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <PhoneDatePicker title="Starts" wallClock="2027-03-01T06:00" withTime={withTime} {...handlers} />
        </SafeAreaInsetsContext>
      </SessionProvider>
    </PortsContext>,
  );
  return handlers;
}

test("it opens on Bangkok's clock", () => {
  open({ withTime: true });
  expect(systemPicker()).toMatchObject({ timeZoneName: 'Asia/Bangkok', value: new Date('2027-02-28T23:00:00Z') });
});

if (Platform.OS === 'android') {
  test('it asks for the date, then for the time on that date', () => {
    const { onPick } = open({ withTime: true });
    expect(systemPicker().mode).toBe('date');
    choose('2027-03-04T23:00:00Z');
    expect(systemPicker()).toMatchObject({ mode: 'time', is24Hour: true, value: new Date('2027-03-04T23:00:00Z') });
    choose('2027-03-05T07:30:00Z');
    expect(onPick.mock.calls).toEqual([['2027-03-05T14:30']]);
  });

  test('a date alone takes one dialog', () => {
    const { onPick } = open({ withTime: false });
    choose('2027-03-04T23:00:00Z');
    expect(onPick.mock.calls).toEqual([['2027-03-05T06:00']]);
  });

  test('dismissing the time picks nothing', () => {
    const { onPick, onClose } = open({ withTime: true });
    choose('2027-03-04T23:00:00Z');
    systemPicker().onDismiss();
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });
} else {
  test('Done picks where the wheels were left', () => {
    const { onPick } = open({ withTime: true });
    expect(systemPicker().mode).toBe('datetime');
    choose('2027-03-04T23:00:00Z');
    choose('2027-03-05T07:30:00Z');
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick.mock.calls).toEqual([['2027-03-05T14:30']]);
  });

  test('closing the sheet picks nothing', () => {
    const { onPick, onClose } = open({ withTime: false });
    choose('2027-03-04T23:00:00Z');
    fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });
}
