import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { distanceM, routeBetween } from '../core/point.ts';
import { refusalOf } from '../trips/ledger.ts';
import {
  addPlace,
  addSavedRoute,
  editPlace,
  editSavedRoute,
  isNearHome,
  isSameSpot,
  labelFromAddress,
  meetingPointOn,
  missingKinds,
  orderPlaces,
  PLACE_KINDS,
  placeFields,
  placesOf,
  removePlace,
  removeSavedRoute,
  usualMeetingPoint,
  usualStartFor,
} from './index.ts';

let ids = 0;
const stamp = { now: 0, newId: () => `id${++ids}` };
const EMPTY = { userId: 'me', places: [], routes: [] };
/** Steps are about 33 m apart, so neighbours count as one spot. */
const spot = (step: number) => ({
  lat: 30 + step * 0.0003,
  lng: 31,
  address: `Spot ${step}`,
});

describe('an address book', () => {
  it('stays sound through any edits, and no rule alters what it was given', async () => {
    const step = fc.record({
      action: fc.nat(6),
      a: fc.nat(8),
      b: fc.nat(8),
      kind: fc.constantFrom(...PLACE_KINDS),
    });
    const nth = (rows, n) => rows[n % rows.length]?.id ?? 'none';
    await fc.assert(
      fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
        let book = EMPTY;
        for (const { action, a, b, kind } of steps) {
          const [placeId, routeId] = [nth(book.places, a), nth(book.routes, a)];
          const rule = [
            () => addPlace(book, { ...spot(a), label: 'P', kind }, stamp),
            () => editPlace(book, placeId, { ...spot(b), kind }),
            () => removePlace(book, placeId, b > 4),
            () => orderPlaces(book, [placeId]),
            () =>
              addSavedRoute(
                book,
                { label: 'R', from: spot(a), to: spot(b) },
                stamp,
              ),
            () =>
              editSavedRoute(
                book,
                routeId,
                { toPlaceId: nth(book.places, b) },
                stamp,
              ),
            () => removeSavedRoute(book, routeId),
          ][action];
          const [given, snapshot] = [book, JSON.stringify(book)];
          refusalOf(() => ({ book } = rule()));
          expect(JSON.stringify(given)).toBe(snapshot);

          const special = book.places
            .map((place) => place.kind)
            .filter((it) => it !== 'custom');
          const pairs = book.routes.map(
            (route) => route.fromPlaceId + route.toPlaceId,
          );
          const positions = book.places.map(({ position }) => position);
          expect(special).toEqual([...new Set(special)]);
          expect(pairs).toEqual([...new Set(pairs)]);
          expect(positions).toEqual(
            [...new Set(positions)].sort((x, y) => x - y),
          );
          expect(
            book.routes.filter((route) => isSameSpot(...placesOf(book, route))),
          ).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('holds 200 places and 100 routes, and still returns a route that it has', () => {
    let book = EMPTY;
    const route = (n) => ({
      label: 'R',
      from: spot(n * 10),
      to: spot(n * 10 + 5),
    });
    for (let n = 0; n < 100; n++)
      ({ book } = addSavedRoute(book, route(n), stamp));
    expect(
      refusalOf(() => addPlace(book, { ...spot(0), label: 'P' }, stamp))
        ?.params,
    ).toEqual({ max: 200, of: 'places' });
    const back = { label: 'R', from: spot(5), to: spot(0) };
    expect(refusalOf(() => addSavedRoute(book, back, stamp))?.params).toEqual({
      max: 100,
      of: 'routes',
    });
    expect(addSavedRoute(book, route(3), stamp).reply.id).toBe(
      book.routes[3].id,
    );
  });
});

it.each([
  ['المعادي، القاهرة', 'المعادي'],
  ['12, Road 9, Maadi', 'Road 9'],
  ['12', '12'],
  [
    'The American University in Cairo, New Cairo',
    'The American University in Ca…',
  ],
])('names a place at "%s" %s', (address, label) => {
  expect(labelFromAddress(address)).toBe(label);
  expect(placeFields.label.parse(label)).toEqual({ value: label });
});

it('renames a route with its place, unless its owner named it', () => {
  const rename = (label) => {
    const route = { label, from: spot(0), to: spot(9) };
    const { book, reply } = addSavedRoute(EMPTY, route, stamp);
    return editPlace(book, reply.toPlaceId, { label: 'Gym' }).book.routes[0]
      .label;
  };
  expect(['Spot 0 → Spot 9', 'Spot 0 - Spot 9', 'Mine'].map(rename)).toEqual([
    'Spot 0 → Gym',
    'Spot 0 - Gym',
    'Mine',
  ]);
});

it('goes Home from Work and elsewhere from Home, but not from where it ends', () => {
  const [home, work, gym, gate] = [
    { ...spot(0), kind: 'home' },
    { ...spot(9), kind: 'work' },
    { ...spot(20), kind: 'custom' },
    { ...spot(1), kind: 'custom' },
  ];
  const places = [home, work, gym, gate];
  expect(places.map((to) => usualStartFor(places, to))).toEqual([
    work,
    home,
    home,
    undefined,
  ]);
  expect(missingKinds([work, gym])).toEqual(['home']);
});

describe('a meeting point', () => {
  const home = { ...spot(0), id: '0a' };

  it('is needed within 150 m of home', () => {
    expect([isNearHome(spot(4), home), isNearHome(spot(5), home)]).toEqual([
      true,
      false,
    ]);
  });

  it('lies on the way, a short walk off', () => {
    const corner = spot(6);
    const point = meetingPointOn(
      [home, corner, { ...corner, lng: 31.1 }],
      home,
    );
    expect(point.lat).toBe(corner.lat);
    expect(distanceM(home, point)).toBeGreaterThanOrEqual(360);
    expect(distanceM(home, point)).toBeLessThan(380);
  });

  it('is the one that the driver already uses on that route, either way', () => {
    const [corner, work] = [spot(20), spot(500)];
    const others = [
      routeBetween(spot(1), work),
      routeBetween(spot(30), spot(-500)),
      routeBetween(spot(100), work),
    ];
    expect(usualMeetingPoint(others, home, work)).toBeUndefined();
    for (const ride of [routeBetween(corner, work), routeBetween(work, corner)])
      expect(usualMeetingPoint([...others, ride], home, work)).toEqual(corner);
  });

  it('is not offered on a way that stays near home', () => {
    expect(meetingPointOn([home, spot(6)], home)).toBeUndefined();
  });
});
