import { signUp } from './people.ts';

const NAMES = [
  'Mona',
  'Salma',
  'Nour',
  'Dina',
  'Heba',
  'Laila',
  'Yara',
  'Aya',
  'Rana',
  'Mai',
];

/** Up to ten riders, each with a name of her own. */
export function signUpRiders(server, count: number) {
  return Promise.all(
    NAMES.slice(0, count).map((displayName) => signUp(server, { displayName })),
  );
}

/** They ask one after another, so that the order of the requests is known. */
export async function askInTurn(server, riders, trip, input = {}) {
  const requests = [];
  for (const rider of riders) {
    server.clock.advance(1);
    requests.push(await rider.ask(trip, input));
  }
  return requests;
}

/** The status and error code of a reply. */
export async function outcomeOf(call) {
  const { status, body } = await call;
  return [status, body.code];
}

/** Copies a trip and its requests onto each of the following days, straight in the database. */
export function copyTrip(server, trip, days: number) {
  const copy = (table, changes) => `
    insert into ${table}
    select (jsonb_populate_record(original, jsonb_build_object(
      'depart_at', original.depart_at + day * interval '24 hours', ${changes}))).*
    from ${table} original, copies`;
  return server.sql(
    `with copies as materialized (select day, gen_random_uuid() as copy_id from generate_series(1, $2::int) day),
      trips as (${copy('trip', `'id', copy_id, 'local_date', local_date::date + day`)} where id = $1)
    ${copy('seat_request', `'id', md5(original.id::text || day)::uuid, 'trip_id', copy_id`)} where trip_id = $1`,
    [trip.id, days],
  );
}
