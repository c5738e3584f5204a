// What the app asks of a phone, and what it does with each answer.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { App } from '../src/App';
import {
  askForLocation,
  readPermissions,
} from '../src/services/device/permissions';
import { saveSession } from '../src/services/saved-session';
import {
  answerQuestion,
  useConfirmation,
} from '../src/stores/confirmation.store';
import { usePermissions } from '../src/stores/permissions.store';
import { server } from './support/fake-server';
import { phone } from './support/phone';
import { MONA, NOW, SEAT, tripOf } from './support/rides';

jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);

const isAndroid = Platform.OS === 'android';

jest.useFakeTimers({ now: NOW });
beforeEach(() => {
  phone.reset();
  Linking.openSettings.mockClear();
});

it.each([
  ['Allow location', { locationPermission: 'denied' }],
  ['Allow precise location', { isPrecise: false }],
  ['Switch on location', { isLocationOn: false, agrees: false }],
])('says "%s", and opens Settings', async (title, state) => {
  Object.assign(phone, state);
  expect(await askForLocation('To start.')).toBe(false);
  expect(useConfirmation.getState().question).toMatchObject({
    title,
    action: 'Open Settings',
  });
  answerQuestion(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('switches location on from a dialog, where the phone has one', async () => {
  phone.isLocationOn = false;
  expect(await askForLocation('To start.')).toBe(isAndroid);
  answerQuestion(false);
});

it('counts notifications that are switched off as denied', async () => {
  phone.notificationPermission = 'muted';
  await readPermissions();
  expect(usePermissions.getState().notifications).toBe('denied');
});

it('asks for notifications, then for Android’s alarms, and ends with an exact reminder', async () => {
  Object.assign(phone, {
    notificationPermission: 'undetermined',
    allowsExactAlarms: false,
  });
  const trip = tripOf({
    status: 'scheduled',
    myRequest: SEAT,
    departAt: '2027-01-11T05:30Z',
  });
  server.replies = { '/trips?upcoming': { items: [trip] } };
  const press = async (label) => {
    await fireEvent.press(await screen.findByText(label));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  };
  const exactness = () =>
    [...phone.scheduled.values()].map(({ isExact }) => isExact);
  await saveSession('token', MONA);
  await render(<App />);

  await press('My Trips');
  await press('Turn on notifications');
  if (isAndroid) {
    expect(exactness()).toEqual([false]);
    await press('Allow alarms');
  }
  expect(exactness()).toEqual([true]);
  expect(screen.queryByText(/Alarms & reminders/)).toBeNull();
});
