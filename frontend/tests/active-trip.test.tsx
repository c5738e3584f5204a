import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/App';
import { RouteMap } from '../src/components/map/route-map';
import * as frame from '../src/components/ui/screen';
import { saveSession } from '../src/services/saved-session';
import { server } from './support/fake-server';
import { phone } from './support/phone';
import { KARIM, MONA, north, NOW, SEAT, tripOf } from './support/rides';

jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);
jest.mock('../src/components/map/route-map', () => ({
  RouteMap: jest.fn(() => null),
}));
jest.mock('../src/components/ui/screen', () => ({
  Screen: jest.fn(jest.requireActual('../src/components/ui/screen').Screen),
}));

const markers = () => RouteMap.mock.lastCall[0].markers;
const carMarker = () => markers().find(({ id }) => id === KARIM.id);
const seatOf = (id, status) => ({
  ...SEAT,
  id,
  status,
  passenger: { ...MONA, id, displayName: id },
});

it('opens from a notification and from the lock screen, and a ping redraws the marker but not the screen', async () => {
  jest.useFakeTimers({ now: NOW });
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  const trip = tripOf({ myRequest: SEAT });
  server.replies = {
    '/trips/trip': trip,
    '/trips?active': { items: [trip] },
    '/trips/trip/riders': {
      items: [SEAT, seatOf('Hana', 'accepted'), seatOf('Nour', 'pickedUp')],
    },
  };
  const destination = { name: 'ActiveTrip', params: { tripId: 'trip' } };
  phone.lastTap = {
    notification: { request: { content: { data: { destination } } } },
  };
  await saveSession('token', MONA);
  await render(<App />);
  expect(await screen.findByText('Your pickup at Maadi')).toBeOnTheScreen();
  await act(() => server.emit('connect'));
  await wait(5000);

  frame.Screen.mockClear();
  for (const metres of [1900, 1800]) {
    const ping = { tripId: 'trip', userId: KARIM.id, speed: 13, ts: 0 };
    await act(() => server.emit('ping', { ...ping, ...north(metres) }));
    expect(carMarker()).toMatchObject({ ...north(metres), stale: false });
  }
  expect(screen.getByText('In about 3 min')).toBeOnTheScreen();
  expect(frame.Screen).not.toHaveBeenCalled();

  for (const userId of [MONA.id, 'Hana', 'Nour']) {
    await act(() =>
      server.emit('ping', { tripId: 'trip', userId, ...north(10), ts: 0 }),
    );
  }
  // Two who wait at one spot share its markers, and one in the car has none.
  expect(
    markers().map(
      ({ icon, character, caption }) => caption ?? character ?? icon,
    ),
  ).toEqual(['flag', '1+', 'Mona +1', 'car-sport']);

  await act(() => server.emit('connect_error'));
  expect(screen.queryByText(/In about/)).toBeNull();
  await act(() => server.emit('connect'));
  expect(screen.getByText('In about 3 min')).toBeOnTheScreen();

  await wait(59_000);
  expect(carMarker().stale).toBe(false);
  await wait(2000);
  expect(carMarker()).toMatchObject({
    stale: true,
    caption: 'last seen',
  });

  const data = { destination: { name: 'Inbox' } };
  await act(() => {
    for (const tap of phone.tapListeners)
      tap({ notification: { request: { content: { data } } } });
  });
  await wait(1000);
  expect(screen.queryByText('Your pickup at Maadi')).toBeNull();
  await act(() => {
    for (const [, open] of Linking.addEventListener.mock.calls)
      open({ url: phone.liveStatus.url });
  });
  await wait(1000);
  expect(screen.getByText('Your pickup at Maadi')).toBeOnTheScreen();
});
