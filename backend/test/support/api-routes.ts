// Every route of the Swagger document, with a call that it should accept.
import supertest from 'supertest';
import { TIMETABLE } from './community.ts';
import { CAR, client, COMMUTE, MAADI } from './people.ts';
import { HELIOPOLIS } from './places.ts';

export async function routesOf(server) {
  const { paths, components } = await client(server).ok.get('/api-json');
  const resolve = (schema) => {
    const reference = schema.$ref ?? schema.allOf?.[0].$ref;
    return reference ? components.schemas[reference.split('/').at(-1)] : schema;
  };
  const fieldsOf = ({ properties = {}, required = [] }) =>
    Object.entries(properties).map(([name, schema]) => ({
      name,
      place: 'body',
      schema: resolve(schema),
      required: required.includes(name),
    }));

  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, { parameters, requestBody, security }]) => ({
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        isPublic:
          security?.some((need) => Object.keys(need).length === 0) ?? false,
        fields: [
          ...parameters
            .filter((parameter) => parameter.in === 'query')
            .map((parameter) => ({ ...parameter, place: 'query' })),
          ...fieldsOf(
            resolve(requestBody?.content['application/json']?.schema ?? {}),
          ),
        ],
      }),
    ),
  );
}

function pathValue(parameter: string, path: string, community) {
  if (parameter === 'userId') return community.rider.id;
  if (parameter !== 'id') return 0;
  const kind = path.split('/')[1];
  const {
    trip,
    request,
    schedule,
    standingSeat,
    circle,
    driver,
    place,
    route,
    photoId,
  } = community;
  const row = {
    trips: trip,
    requests: request,
    schedules: schedule,
    'standing-seats': standingSeat,
    circles: circle,
    vehicles: driver.vehicle,
    places: place,
    routes: route,
    photos: { id: photoId },
  }[kind];
  if (!row) throw new Error(`Add one of the ${kind} to the community.`);
  return row.id;
}

function fieldValue({ name, schema }, { path }, community) {
  const {
    driver,
    spareVehicle,
    request,
    trip,
    circle,
    rider,
    place,
    home,
    work,
  } = community;
  const known = {
    ...CAR,
    ...COMMUTE,
    ...MAADI,
    ...TIMETABLE,
    seats: path.startsWith('/vehicles') ? 4 : 2,
    vehicleId: path.endsWith('/replace') ? spareVehicle.id : driver.vehicle.id,
    phone: '01099990000',
    code: '000000',
    q: 'Maadi',
    fuelCost: 120,
    returnTime: '17:00',
    departAt: '2027-01-11T12:00',
    date: '2027-01-10T07:30',
    from: schema.type === 'object' ? MAADI : '2027-01-12',
    to: schema.type === 'object' ? HELIOPOLIS : '2027-01-12',
    pickup: MAADI,
    inviteCode: circle.inviteCode,
    userId: rider.id,
    accept: [request.id],
    requestIds: [request.id],
    tripIds: [trip.id],
    ids: [work.id, home.id, place.id],
  };
  const value =
    known[name] ?? schema.enum?.[0] ?? (schema.maxLength && 'Some words');
  if (value === undefined)
    throw new Error(`Give "${name}" of ${path} a sample value.`);
  return value;
}

/** Points, and the rows that a route acts on, though they may be left out. */
const USEFUL = ['from', 'to', 'pickup', 'accept'];

export function sampleCall(route, community) {
  const valuesIn = (place) =>
    Object.fromEntries(
      route.fields
        .filter(
          (field) =>
            field.place === place &&
            (field.required || USEFUL.includes(field.name)),
        )
        .map((field) => [field.name, fieldValue(field, route, community)]),
    );
  return {
    method: route.method,
    path: route.path.replace(/{(\w+)}/g, (_, name) =>
      pathValue(name, route.path, community),
    ),
    query: valuesIn('query'),
    body: route.method === 'get' ? undefined : valuesIn('body'),
  };
}

/** A string `body` is sent as it is. */
export function send(server, token, { method, path, query, body }) {
  const request = supertest(server.url)[method](path).query(query).type('json');
  if (token) request.auth(token, { type: 'bearer' });
  return request.send(body);
}
