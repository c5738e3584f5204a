// Seeded bad input for every field of every route in the Swagger document.
import { LIMITS } from '@carpool/common';
import { beforeAll, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { routesOf, sampleCall, send } from './support/api-routes.ts';
import { buildCommunity } from './support/community.ts';
import { signIn, signUp } from './support/people.ts';
import { useServer } from './support/use-server.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RUNS = Number(process.env.FUZZ_RUNS ?? 12);
const PATIENCE_MS = 600_000;

const AWKWARD_TEXT = [
  `'); drop table trip; --`,
  '<script>alert("x")</script>',
  '\u202eمنى\u2066 abc\u200f',
  '$1 ? :id %s {{max}} \\u0000',
  '{"a":[1]} 👩🏽‍🦱 e\u0301',
];
const WRONG_VALUES = [
  null,
  true,
  -1,
  0.5,
  1e308,
  '',
  'x'.repeat(5000),
  '\ud83d',
  '0000-00-00',
  '9999-12-31',
  '1000-01-01T00:00',
  [],
  [null],
  [[]],
  {},
  { constructor: 1, toString: 1 },
  '00000000-0000-0000-0000-000000000000',
];
const nested = (depth) => `{"a":${'['.repeat(depth)}${']'.repeat(depth)}}`;
const UNREADABLE_BODIES = [
  ['{"a":', 400],
  ['[]', 400],
  ['"text"', 400],
  [nested(20), 400],
  [nested(30_000), 400],
  [JSON.stringify({ a: 'x'.repeat(LIMITS.bodyBytes) }), 413],
];

const server = useServer();
let routes;

beforeAll(async () => {
  routes = await routesOf(server);
});

/** Whoever has the right to call it, so that input gets past the checks on access. */
async function callerOf({ name }, { driver, regular }) {
  if (
    /^POST \/(trips|schedules)\/{id}\/(requests|standing-seats)|^POST \/circles\/join/.test(
      name,
    )
  )
    return signUp(server);
  if (name === 'POST /me') return signIn(server);
  return name.endsWith('/confirm') ? regular : driver;
}

/** Gives each route, with rows of its own if it writes, and gathers what `visit` finds. */
async function faultsIn(chosen, visit) {
  const faults = [];
  const readOnly = await buildCommunity(server);
  const waiting = [...chosen];
  const work = async () => {
    for (let route; (route = waiting.pop());) {
      const community =
        route.method === 'get' ? readOnly : await buildCommunity(server);
      const { token } = await callerOf(route, community);
      const sample = sampleCall(route, community);
      const check = async (change, isRight = ({ status }) => status < 500) => {
        const reply = await send(server, token, { ...sample, ...change });
        if (!isRight(reply)) {
          faults.push(
            `${route.name} gave ${reply.status} ${reply.text?.slice(0, 100)} for ${JSON.stringify(change).slice(-300)}`,
          );
        }
        return reply;
      };
      await visit(route, sample, check);
    }
  };
  await Promise.all([work(), work(), work()]);
  return faults;
}

/** The route's own fields, and those of the points within them. */
function targetsOf(route, sample) {
  return route.fields.flatMap(({ name, place, schema }) => {
    const put = (value) => ({
      // A query holds only text, and only whole characters.
      [place]: {
        ...sample[place],
        [name]:
          place === 'query' && typeof value === 'string'
            ? value.toWellFormed()
            : value,
      },
    });
    const parent = sample[place]?.[name];
    const inner = Object.entries((parent && schema.properties) ?? {}).map(
      ([key, child]) => ({
        name: key,
        schema: child,
        put: (value) => put({ ...parent, [key]: value }),
      }),
    );
    return [{ name, schema, put }, ...inner];
  });
}

it(
  'refuses NUL in any field, and never fails on a wrong value',
  async () => {
    const faults = await faultsIn(
      routes.filter(({ fields }) => fields.length),
      async (route, sample, check) => {
        const targets = targetsOf(route, sample);
        for (const { put } of targets)
          await check(put('a\0b'), ({ status }) => status === 400);
        for (const { put } of targets) {
          await Promise.all(WRONG_VALUES.map((value) => check(put(value))));
        }
        const changes = fc.tuple(
          fc.constantFrom(...targets),
          fc.oneof(
            fc.jsonValue({ maxDepth: 3 }),
            fc.string({ unit: 'binary' }),
          ),
        );
        for (const [{ put }, value] of await fc.sample(changes, {
          seed: SEED,
          numRuns: RUNS,
        })) {
          await check(put(value));
        }
      },
    );
    expect(faults).toEqual([]);
  },
  PATIENCE_MS,
);

it(
  'refuses a body that is huge, deep or not a JSON object, and an id that is none',
  async () => {
    const community = await buildCommunity(server);
    const faults = [];
    for (const route of routes) {
      const sample = sampleCall(route, community);
      const withId = (id) => ({ path: route.path.replace(/{\w+}/g, id) });
      const cases = [
        ...(sample.body
          ? UNREADABLE_BODIES.map(([body, status]) => [{ body }, status])
          : []),
        ...(route.path.includes('{')
          ? [
              [withId('a%00'), 400],
              [withId('%ff'), 400],
              [withId("1'--"), 400, 404],
            ]
          : []),
      ];
      await Promise.all(
        cases.map(async ([change, ...expected]) => {
          const { status, body } = await send(server, community.driver.token, {
            ...sample,
            ...change,
          });
          if (!expected.includes(status) || !body.code)
            faults.push(`${route.name} gave ${status}, not ${expected}`);
        }),
      );
    }
    expect(faults).toEqual([]);
  },
  PATIENCE_MS,
);

it(
  'gives back accepted text as it was sent',
  async () => {
    const isText = ({ schema }) =>
      schema.maxLength >= 30 && schema.type === 'string';
    const holdsText = ({ fields }) => fields.some(isText);
    const echoed = new Set();
    const faults = await faultsIn(
      routes.filter(holdsText),
      async (route, sample, check) => {
        const visible = fc
          .string({ unit: 'grapheme', minLength: 1, maxLength: 5 })
          .map((text) => `(${text})`);
        const texts = [
          ...AWKWARD_TEXT,
          ...(await fc.sample(visible, { seed: SEED, numRuns: 2 })),
        ];
        for (const { name, put } of targetsOf(route, sample).filter(isText)) {
          for (const text of texts) {
            // Asking again for what exists gives the first one back.
            const mayBeOlder =
              /^POST \/(routes|requests\/|standing-seats\/)/.test(route.name);
            await check(put(text), ({ ok, status, body }) => {
              if (!ok || body[name] === undefined || mayBeOlder)
                return status < 500;
              echoed.add(name);
              return body[name] === text;
            });
          }
        }
      },
    );
    expect(faults).toEqual([]);
    expect([...echoed]).toEqual(
      expect.arrayContaining([
        'displayName',
        'make',
        'fromAddress',
        'notes',
        'note',
        'label',
        'address',
        'name',
      ]),
    );
  },
  PATIENCE_MS,
);
