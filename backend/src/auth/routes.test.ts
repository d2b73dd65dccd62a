import { randomUUID } from 'node:crypto';
import { useBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';

const backend = useBackend();

const PUBLIC = [
  'GET /auth/options',
  'GET /health',
  'GET /rates',
  'POST /auth/apple',
  'POST /auth/invitation',
  'POST /auth/magic-link',
  'POST /auth/magic-link/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];

/** Every route that Express has been given, apart from the API's own pages. */
const routes = () =>
  backend.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) =>
      Object.keys(route?.methods ?? {}).map((verb) => [verb.toUpperCase(), route.path]),
    )
    .filter(([, path]) => !path.startsWith('/docs'));

async function openTo(user) {
  const open = [];
  for (const [method, path] of routes()) {
    const outcome = await user.outcome(method, path.replace(/:\w+/g, randomUUID()), method === 'GET' ? undefined : {});
    if (outcome !== '401 unauthorized') open.push(`${method} ${path}`);
  }
  return open.sort();
}

test('every route but the listed ones needs a live session', async () => {
  const { owner } = await backend.couple();
  await owner.call('POST', '/auth/sign-out', owner.tokens);
  expect(routes()).toContainEqual(['GET', '/sync']);
  expect(await openTo(backend.anonymous)).toEqual(PUBLIC);
  expect(await openTo(new TestUser(backend, { access_token: 'nonsense' }))).toEqual(PUBLIC);
  expect(await openTo(owner)).toEqual(PUBLIC);
});

test('the API pages describe every route, and mark the same ones as public', async () => {
  const { paths } = await backend.anonymous.call('GET', '/docs-json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, { security }]) => ({ name: `${verb.toUpperCase()} ${path}`, security })),
  );
  expect(described).toHaveLength(routes().length);
  expect(described.flatMap(({ name, security }) => (security?.length === 0 ? [name] : [])).sort()).toEqual(PUBLIC);
});

test('a browser that opens a route gets JSON that is never cached, and not the app', async () => {
  for (const [, path] of routes()) {
    const { headers } = await backend.anonymous.request('GET', path, undefined, { accept: 'text/html' });
    expect([path, headers.get('cache-control'), headers.get('x-frame-options')]).toEqual([path, 'no-store', null]);
  }
});
