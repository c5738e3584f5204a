// Signed-in people who call the API as the app does.
import { routeBetween } from '@carpool/common';
import { io } from 'socket.io-client';
import supertest from 'supertest';

export const MAADI = { lat: 29.96, lng: 31.257, address: 'Maadi' };
export const SMART_VILLAGE = {
  lat: 30.071,
  lng: 31.02,
  address: 'Smart Village',
};
export const COMMUTE = routeBetween(MAADI, SMART_VILLAGE);
export const CAR = {
  make: 'Hyundai',
  model: 'Elantra',
  colour: 'Silver',
  seats: 4,
  plateLetters: 'بطص',
  plateDigits: '1234',
};

let numbersUsed = 0;

export function newPhone() {
  return `+2010${String(++numbersUsed).padStart(8, '0')}`;
}

/** Each method gives a supertest request; `ok` has the same ones, giving the body of a 2xx. */
export function client(server: { url: string }, token?: string) {
  const call = (method) => (path: string, data?: object) => {
    const request = supertest(server.url)[method](path);
    if (token) request.auth(token, { type: 'bearer' });
    return ['get', 'delete'].includes(method)
      ? request.query(data ?? {})
      : request.send(data);
  };
  const bodyOf = (method) => async (path: string, data?: object) => {
    const { ok, status, text, body } = await call(method)(path, data);
    if (!ok) throw new Error(`${method} ${path} gave ${status}: ${text}`);
    return body;
  };
  const forEachMethod = (make) => ({
    get: make('get'),
    post: make('post'),
    put: make('put'),
    patch: make('patch'),
    delete: make('delete'),
  });
  return { token, ...forEachMethod(call), ok: forEachMethod(bodyOf) };
}

export async function signIn(server, phone = newPhone()) {
  const { token } = await client(server).ok.post('/auth/otp/verify', {
    phone,
    code: (await server.askForCode?.(phone)) ?? '000000',
  });
  return { ...client(server, token), phone };
}

export async function signUp(server, { phone = newPhone(), ...profile } = {}) {
  const person = await signIn(server, phone);
  const user = await person.ok.post('/me', {
    displayName: 'Mona',
    gender: 'female',
    language: 'en',
    ...profile,
  });
  return {
    ...person,
    id: user.id,
    user,
    ask: (trip, input = {}) =>
      person.ok.post(`/trips/${trip.id}/requests`, { seats: 1, ...input }),
    search: async (query = {}) =>
      (
        await person.ok.get('/trips/search', {
          ...COMMUTE,
          date: '2027-01-10T07:30',
          ...query,
        })
      ).items,
    notices: async () => (await person.ok.get('/inbox', { limit: 100 })).items,
  };
}

export async function signUpDriver(server, profile = {}, car = {}) {
  const person = await signUp(server, {
    displayName: 'Karim',
    gender: 'male',
    ...profile,
  });
  const vehicle = await person.ok.post('/vehicles', { ...CAR, ...car });
  const offer = { ...COMMUTE, vehicleId: vehicle.id, seats: 3, fuelCost: 120 };
  const tripInput = (input = {}) => ({
    ...offer,
    departAt: '2027-01-10T07:30',
    ...input,
  });
  const accept = (request) => person.ok.post(`/requests/${request.id}/accept`);
  return {
    ...person,
    vehicle,
    offer,
    tripInput,
    accept,
    publish: (input = {}) => person.ok.post('/trips', tripInput(input)),
    /** The rider asks and the driver accepts. */
    seat: async (rider, trip, input = {}) =>
      accept(await rider.ask(trip, input)),
  };
}

/** A connected socket. The test disconnects it. */
export async function connect(server, person) {
  const socket = io(server.url, {
    auth: { token: person.token },
    transports: ['websocket'],
    reconnection: false,
  });
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}

export function nextEvent(socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}
