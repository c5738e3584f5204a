import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { App } from '../src/App';
import { currentLocation } from '../src/services/current-location';
import {
  addRecentPlace,
  readRecentPlaces,
} from '../src/services/recent-places';
import { forgetSession, saveSession } from '../src/services/saved-session';
import { server } from './support/fake-server';
import { phone } from './support/phone';
import { KARIM, MONA, north, NOW } from './support/rides';

jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);
jest.mock('../src/components/map/route-map', () => ({ RouteMap: () => null }));

const MAADI = { ...north(0), address: 'Maadi' };
const press = async (name) => fireEvent.press(await screen.findByText(name));

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  phone.reset();
});

it('picks a saved place on a phone with location denied', async () => {
  phone.locationPermission = 'denied';
  server.replies = {
    '/places': {
      items: [
        { ...MAADI, id: 'gym', label: 'Gym', kind: 'custom', note: 'Gate 2' },
      ],
    },
  };
  await saveSession('token', MONA);
  await render(<App />);
  await press('From → To');
  await press('Where from?');
  await press('Current location');
  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Gate 2'));
  expect(await screen.findByLabelText('From: Gym Maadi')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(await readRecentPlaces(MONA.id)).toEqual([]);
});

it('stops waiting for a fix that never comes', async () => {
  jest
    .spyOn(Location, 'getCurrentPositionAsync')
    .mockReturnValue(new Promise(() => {}));
  const fix = currentLocation();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await fix).toBe('unavailable');
});

it('keeps recent places for one account, until it signs out', async () => {
  await saveSession('token', MONA);
  const degla = { ...north(900), address: 'Degla' };
  for (const point of [MAADI, degla, MAADI])
    await addRecentPlace(MONA.id, point);
  expect(await readRecentPlaces(MONA.id)).toEqual([MAADI, degla]);
  expect(await readRecentPlaces(KARIM.id)).toEqual([]);
  await Promise.all([addRecentPlace(MONA.id, degla), forgetSession()]);
  expect(await readRecentPlaces(MONA.id)).toEqual([]);
});
