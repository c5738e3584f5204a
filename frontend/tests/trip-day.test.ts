// The phone's side of a trip with no screen open, as when the system wakes the app.
import { runInNewContext } from 'node:vm';
import { HOUR, MINUTE } from '@carpool/common';
import { Platform } from 'react-native';
import '../src/services/background-tasks';
import { readPermissions } from '../src/services/device/permissions';
import { setSharing } from '../src/services/live/sharing';
import { forgetSession, saveSession } from '../src/services/saved-session';
import { startApp } from '../src/services/start-app';
import { tokenStore } from '../src/services/token-store';
import { useSession } from '../src/stores/session.store';
import { useSettings } from '../src/stores/settings.store';
import { server } from './support/fake-server';
import { phone } from './support/phone';
import {
  KARIM,
  MONA,
  north,
  noticeOf,
  NOW,
  SEAT,
  tripOf,
} from './support/rides';

jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function send(event, payload?) {
  server.emit(event, payload);
  await wait();
}

async function moveTo(metres, speed = -1) {
  const { lat, lng } = north(metres);
  const coords = { latitude: lat, longitude: lng, heading: -1, speed };
  const locations = [{ coords, timestamp: Date.now() }];
  void phone.tasks.get('trip-location')({ data: { locations } });
  await wait();
}

function serve(active, riders = [SEAT]) {
  server.replies['/trips?active'] = { items: active };
  server.replies['/trips/trip/riders'] = { items: riders };
}

async function signInOnTrip(user) {
  serve([tripOf()]);
  await saveSession('token', user);
  await send('connect');
}

function expectAllStopped() {
  expect(phone.locationOptions).toBeUndefined();
  expect(phone.liveStatus).toBeUndefined();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await startApp();
  await forgetSession();
  await wait();
  phone.reset();
  server.reset();
  useSettings.setState({ wantsNotifications: true });
  await readPermissions();
});

it('can read its token while the phone is locked', async () => {
  await saveSession('token', MONA);
  phone.isLocked = true;
  expect(await tokenStore.read()).toBe('token');
});

describe('sharing', () => {
  it('pings every 10 seconds or 50 metres, from a background service', async () => {
    await signInOnTrip(KARIM);
    expect(server.sentOf('join')).toEqual(['trip']);
    expect(phone.locationOptions.foregroundService.notificationTitle).toBe(
      'Sharing your location',
    );
    await moveTo(0);
    await moveTo(40);
    await wait(2000);
    await moveTo(60);
    await wait(10_000);
    expect(server.sentOf('ping')).toEqual([
      { tripId: 'trip', ...north(0), ts: NOW },
      { tripId: 'trip', ...north(60), ts: NOW + 2000 },
      { tripId: 'trip', ...north(60), ts: NOW + 12_000 },
    ]);
  });

  it('stops when a rider says so, also after a reconnection', async () => {
    await signInOnTrip(MONA);
    setSharing('trip', MONA.id, false);
    await send('connect');
    await moveTo(0);
    expect(server.sentOf('stopSharing')).toEqual(['trip']);
    expect(server.sentOf('ping')).toEqual([]);
    expect(phone.locationOptions).toBeUndefined();

    setSharing('trip', MONA.id, true);
    await moveTo(0);
    expect(server.sentOf('ping')).toHaveLength(1);
  });

  it('waits for location to be allowed and switched on', async () => {
    phone.isLocationOn = false;
    await readPermissions();
    await signInOnTrip(MONA);
    expect(phone.locationOptions).toBeUndefined();
    phone.isLocationOn = true;
    await readPermissions();
    await wait();
    expect(phone.locationOptions).toBeDefined();
  });

  it('stops by itself six hours after the start, with the server out of reach', async () => {
    await signInOnTrip(KARIM);
    server.replies = {};
    jest.setSystemTime(NOW + 6 * HOUR);
    await moveTo(0);
    expect(server.sentOf('ping')).toEqual([]);
    expectAllStopped();
  });

  it('stops when the trip ends, and when the rider loses their seat', async () => {
    for (const status of ['completed', 'active']) {
      await signInOnTrip(MONA);
      expect(phone.liveStatus).toBeDefined();
      serve([]);
      await send('trip:status', { tripId: 'trip', status, seatsTaken: 0 });
      expectAllStopped();
    }
  });

  it('joins again after a passing refusal, and gives up after a final one', async () => {
    server.joinAnswer = { ok: false, code: 'service_unavailable' };
    await signInOnTrip(MONA);
    expect(phone.locationOptions).toBeDefined();
    server.joinAnswer = { ok: false, code: 'trip_ended' };
    await wait(MINUTE);
    expect(server.sentOf('join')).toHaveLength(2);
    expectAllStopped();
  });
});

describe('the lock screen', () => {
  it('follows the next pickup, the ETA and the seats', async () => {
    await signInOnTrip(KARIM);
    await moveTo(1800, 13);
    expect(phone.liveStatus.props).toMatchObject({
      status: 'On the way',
      next: 'Pick up Mona at Maadi',
      time: '7:13\u00a0AM',
      eta: 'ETA 7:13\u00a0AM',
      seats: '1 of 3 seats taken',
    });
    serve([tripOf()], [{ ...SEAT, status: 'pickedUp' }]);
    await send('trip:status', { tripId: 'trip', status: 'active' });
    expect(phone.liveStatus.props.next).toBe('Heading to Smart Village');
    const { ongoing, channelId } = phone.liveStatus;
    // A lock screen may hide what is below the default importance, 5.
    expect([ongoing, phone.channels.get(channelId)]).toMatchObject(
      Platform.OS === 'android'
        ? [true, { importance: 5, sound: null }]
        : [undefined, undefined],
    );
  });

  it('drops a rider’s ETA once the car has been silent for a minute', async () => {
    await signInOnTrip(MONA);
    await send('ping', {
      tripId: 'trip',
      userId: KARIM.id,
      ...north(1800),
      speed: 13,
      ts: 0,
    });
    expect(phone.liveStatus.props.time).toBe('7:13\u00a0AM');
    await wait(MINUTE);
    expect(phone.liveStatus.props.eta).toBe('');
  });

  it('has a layout that runs on nothing but the widget runtime’s globals', async () => {
    await signInOnTrip(KARIM);
    await moveTo(1800, 13);
    const { layout, props } = phone.liveStatus;
    const kit = Platform.OS === 'ios' ? 'swift-ui' : 'jetpack-compose';
    const element = (type, { children }) => ({
      isKnown: Boolean(type),
      children,
    });
    const globals = {
      ...jest.requireActual(`@expo/ui/${kit}`),
      ...jest.requireActual(`@expo/ui/${kit}/modifiers`),
      _jsx: element,
      _jsxs: element,
    };
    const run = runInNewContext(`(${layout})`, globals);
    for (const isRtl of [false, true]) {
      const drawn = JSON.stringify(
        run({ ...props, isRtl }, { colorScheme: 'dark' }),
      );
      for (const words of [props.status, props.next, props.time, props.seats]) {
        expect(drawn).toContain(words);
      }
      expect(drawn).not.toContain('"isKnown":false');
    }
  });
});

describe('notifications', () => {
  const check = () => phone.tasks.get(phone.backgroundCheck)();
  const upcoming = (fields) => {
    server.replies['/trips?upcoming'] = {
      items: [
        tripOf({
          status: 'scheduled',
          myRequest: SEAT,
          departAt: '2027-01-11T05:30Z',
          ...fields,
        }),
      ],
    };
  };

  beforeEach(async () => {
    server.replies['/inbox'] = { items: [] };
    upcoming({});
    await signInOnTrip(MONA);
  });

  it('come once each, from the socket or the background check', async () => {
    await send('notice', noticeOf());
    expect(phone.shown.get('notice')).toMatchObject({
      title: 'Karim said yes to your request',
      body: 'Sun 10 Jan, 7:30\u00a0AM\nMaadi → Smart Village',
    });
    // Else nothing shows while the app is in front.
    expect((await phone.handler.handleNotification()).shouldShowBanner).toBe(
      true,
    );
    await send('notice:withdrawn', { id: 'notice' });
    server.replies['/inbox'] = {
      items: [noticeOf({ id: 'missed' }), noticeOf()],
    };
    await check();
    expect([...phone.shown.keys()]).toEqual(['missed']);
  });

  it('remind before a booked departure, and follow its changes', async () => {
    const times = async () => {
      await check();
      return [...phone.scheduled.values()].map(({ date }) =>
        new Date(date).toISOString(),
      );
    };
    expect(await times()).toEqual(['2027-01-11T05:00:00.000Z']);
    upcoming({ departAt: '2027-01-11T06:00Z' });
    expect(await times()).toEqual(['2027-01-11T05:30:00.000Z']);
    const dueNow = new Date(Date.now() + 30 * MINUTE + 500);
    upcoming({ departAt: dueNow.toISOString() });
    expect(await times()).toHaveLength(1);
    upcoming({ status: 'cancelled' });
    expect(await times()).toEqual([]);
  });

  it('stay silent when switched off', async () => {
    useSettings.setState({ wantsNotifications: false });
    await send('notice', noticeOf());
    await check();
    expect([phone.shown.size, phone.scheduled.size]).toEqual([0, 0]);
  });

  it('leave the phone with everything else when the session is revoked', async () => {
    await send('notice', noticeOf());
    await check();
    expect([phone.shown.size, phone.scheduled.size]).toEqual([1, 1]);

    // This check's answers arrive after the sign-out.
    server.replies['/inbox'] = { items: [noticeOf({ id: 'late' })] };
    const late = check();
    await Promise.resolve();
    await send('unauthorized');
    await late;
    expect(useSession.getState().user).toBeNull();
    expect([phone.shown.size, phone.scheduled.size]).toEqual([0, 0]);
    expect([server.isConnected, phone.backgroundCheck]).toEqual([
      false,
      undefined,
    ]);
    expectAllStopped();
  });
});
