// Every route of the Swagger document, tried by everyone who should be kept out.
import { beforeAll, describe, expect, it } from '@jest/globals';
import { JwtService } from '@nestjs/jwt';
import { routesOf, sampleCall, send } from './support/api-routes.ts';
import { buildCommunity, viewsOf } from './support/community.ts';
import { signIn, signUp, signUpDriver } from './support/people.ts';
import { useServer } from './support/use-server.ts';

const PUBLIC = [
  'GET /clock',
  'GET /health',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
];
const BEFORE_PROFILE = ['POST /me', 'POST /auth/sign-out'];
/** These name a person or a map tile, not a row that someone owns. */
const NO_OWNER = /^\w+ \/(trusted|blocks|photos|geo)\//;
const OPEN_TO_RIDERS = [
  'GET /trips/{id}',
  'POST /trips/{id}/requests',
  'GET /schedules/{id}/offer',
  'POST /schedules/{id}/standing-seats',
];

const server = useServer();
let routes, community;

beforeAll(async () => {
  routes = await routesOf(server);
  community = await buildCommunity(server);
});

/** The routes that don't answer with `status`. */
async function exceptions(token, status, among = routes) {
  const names = [];
  for (const route of among) {
    const reply = await send(server, token, sampleCall(route, community));
    if (reply.status !== status) names.push(route.name);
  }
  return names.sort();
}

it('leaves out no route that the server has', () => {
  const served = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) =>
      Object.keys(route?.methods ?? {}).map(
        (method) => `${method.toUpperCase()} ${route.path}`,
      ),
    )
    .map((name) => name.replace(/:(\w+)/g, '{$1}'))
    .filter((name) => !name.startsWith('GET /api'));
  expect(routes.map(({ name }) => name).sort()).toEqual(served.sort());
  expect(
    routes
      .filter(({ isPublic }) => isPublic)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(PUBLIC);
});

describe('only the public routes answer', () => {
  it('with no token', async () => {
    expect(await exceptions(undefined, 401)).toEqual(PUBLIC);
  });

  it('a revoked token', async () => {
    const oldPhone = await signIn(server, community.driver.phone);
    await oldPhone.ok.post('/auth/sign-out');
    expect(await exceptions(oldPhone.token, 401)).toEqual(PUBLIC);
  });

  it('a token that another server signed', async () => {
    const other = new JwtService({ secret: 'the secret of some other server' });
    const token = other.sign(other.decode(community.driver.token));
    expect(await exceptions(token, 401)).toEqual(PUBLIC);
  });

  it('a token with no profile yet', async () => {
    const { token } = await signIn(server);
    const others = routes.filter(({ name }) => !BEFORE_PROFILE.includes(name));
    expect(await exceptions(token, 403, others)).toEqual(PUBLIC);
  });
});

it.each([
  ['a circle’s rides', true],
  ['rides for everyone', false],
])(
  'lets a stranger neither read nor change what is private, among %s',
  async (_, isPrivate) => {
    const theirs = await buildCommunity(server, { isPrivate });
    const people = [theirs.driver, theirs.rider, theirs.regular];
    // What a stranger may do by right, such as asking for a seat, changes what the others see.
    const isTheirRight = ({ name }) =>
      (name.startsWith('POST /circles/') && !name.includes('{')) ||
      (!isPrivate && OPEN_TO_RIDERS.includes(name));
    const secrets = new RegExp(
      [
        'Private ',
        theirs.circle.inviteCode,
        ...people.map(({ phone }) => phone.slice(3)),
      ].join('|'),
    );
    const before = await viewsOf(people);

    const faults = [];
    let stranger = await signUpDriver(server);
    for (const route of routes.filter((route) => !isTheirRight(route))) {
      const { status, text = '' } = await send(
        server,
        stranger.token,
        sampleCall(route, theirs),
      );
      const isTheirRow =
        route.path.includes('{id}') && !NO_OWNER.test(route.name);
      const mayBeSeen = !isPrivate && /^\/(trips|schedules)\//.test(route.path);
      const isKeptOut = status === 404 || (status === 403 && mayBeSeen);
      if (
        status >= 500 ||
        status === 401 ||
        secrets.test(text) ||
        (isTheirRow && !isKeptOut)
      ) {
        faults.push(`${route.name} gave ${status} ${text.slice(0, 200)}`);
      }
      if (['POST /auth/sign-out', 'DELETE /me'].includes(route.name))
        stranger = await signUpDriver(server);
    }
    expect(faults).toEqual([]);
    expect(await viewsOf(people)).toEqual(before);

    for (const route of routes.filter(isTheirRight)) {
      const { token } = await signUp(server);
      const { ok, text } = await send(server, token, sampleCall(route, theirs));
      expect([route.name, ok, /Private (note|label)|\+20/.test(text)]).toEqual([
        route.name,
        true,
        false,
      ]);
    }
  },
);
