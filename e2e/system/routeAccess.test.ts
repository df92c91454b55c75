import { afterAll, beforeAll, expect, test } from 'vitest';
import { send, startWalk } from './walk/stories';

const signedIn = ['newcomer', 'seeker', 'pending', 'employer', 'consultant', 'admin'];
const admittedByRule = {
  anyone: ['signedOut', ...signedIn],
  optional: ['signedOut', ...signedIn],
  user: signedIn,
  seeker: ['seeker'],
  member: ['pending', 'employer'],
  owner: ['pending', 'employer'],
  verified: ['employer'],
  consultant: ['consultant'],
  admin: ['admin'],
};

/** Routes whose record is not private to its parties, with the strangers who may use it. */
const sharedRecords = {
  'GET /jobs/:id': admittedByRule.optional,
  'GET /shared/:token': admittedByRule.optional,
  'GET /institutions/:id/jobs': signedIn,
  'GET /learning/:id': signedIn,
  'PUT /learning/:id/read': signedIn,
  'POST /jobs/:id/applications': ['seeker'],
  'PUT /me/saved-jobs/:jobId': ['seeker'],
  'DELETE /me/saved-jobs/:jobId': ['seeker'],
  'PUT /me/blocks/:institutionId': ['seeker'],
  'DELETE /me/blocks/:institutionId': ['seeker'],
  // An employer searches as herself, whatever request the query names.
  'GET /seekers': ['employer'],
  'GET /seekers/:userId': ['employer'],
  'GET /media/*path': ['employer'],
  // Any consultant may claim an open request.
  'PATCH /consultant-requests/:id': ['consultant'],
};

let server, play, operations;
beforeAll(async () => {
  ({ server, play } = await startWalk());
  const { paths } = await server.signedOut.call('GET /openapi.json');
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method} ${path}`,
      access: operation['x-access'],
    })),
  );
}, 120_000);
afterAll(() => server.close());

test('every route declares its access rule and has a handler', () => {
  expect(operations.filter(({ access }) => !(access in admittedByRule))).toEqual([]);
  expect(Object.keys(server.app.handlers)).toHaveLength(operations.length);
  expect(
    operations.filter(({ name, access }) => name.includes('/admin/') !== (access === 'admin')),
  ).toEqual([]);
  const open = operations.filter(
    ({ name, access }) => admittedByRule[access].includes('signedOut') && !name.includes('/auth/'),
  );
  expect(open.map(({ name }) => name).sort()).toEqual([
    'get /config',
    'get /health',
    'get /jobs/{id}',
    'get /media/{path}',
    'get /openapi.json',
    'get /shared/{token}',
  ]);
});

test('every route refuses each role that its rule leaves out, and strangers to its record', async () => {
  const people = {
    newcomer: await server.user(),
    seeker: await server.seeker(),
    pending: await server.employer({ verifyState: 'pending' }),
    employer: await server.employer(),
    consultant: await server.user('consultant'),
    admin: await server.user('admin'),
  };
  const tokens = { signedOut: null };
  for (const [name, person] of Object.entries(people))
    tokens[name] = `Bearer ${(await person.newSession()).accessToken}`;

  const walked = new Set();
  const faults = [];
  await play(async ({ route, url, ...call }) => {
    if (walked.has(route.key)) return;
    walked.add(route.key);
    const isPrivate =
      (/[:*]/.test(route.path) || url.searchParams.has('requestId')) && route.access !== 'admin';
    for (const [stranger, token] of Object.entries(tokens)) {
      const isAdmitted = admittedByRule[route.access].includes(stranger);
      const mayUse = isAdmitted && (!isPrivate || sharedRecords[route.key]?.includes(stranger));
      // A write that is allowed would change the story.
      if (mayUse && call.method !== 'GET') continue;
      const { status } = await send(url, { ...call, token });
      const refusals = isAdmitted ? [401, 403, 404] : [token ? 403 : 401];
      if (!(mayUse ? [200, 403] : refusals).includes(status))
        faults.push(`${route.key} answered ${stranger} with ${status}`);
    }
  });
  expect(faults).toEqual([]);
  // Set-up comes before any story, and is open to whoever holds its link.
  expect(Object.keys(server.app.handlers).filter((key) => !walked.has(key))).toEqual([
    'POST /auth/setup',
  ]);
}, 120_000);
