import { afterAll, beforeAll, expect, test } from 'vitest';
import { openChat } from '../../testing/chatClient';
import { startTestServer } from '../../testing/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test("a download holds the user's own records and nobody else's words", async () => {
  const { id, jobId, seeker, employer } = await openChat(server);
  await seeker.say('I teach piano');
  await employer.say('Words of the other side');
  await seeker.call('POST /jobs/:id/applications', { params: { id: jobId } });
  await seeker.call('POST /me/works', {
    body: { mediaPath: (await server.image(seeker)).mediaPath, caption: 'Recital' },
  });
  await seeker.call('POST /tickets', { body: { body: 'A question' } });
  await seeker.call('POST /reports', {
    body: { targetType: 'conversation', targetId: id, reason: 'Rude' },
  });

  const data = await seeker.call('GET /me/export');
  expect(data).toMatchObject({
    profile: { email: seeker.email, seeker: { discipline: 'music' } },
    works: [{ caption: 'Recital' }],
    applications: [{ jobId }],
    tickets: [{ body: 'A question' }],
    reports: [{ reason: 'Rude' }],
    messages: expect.arrayContaining([expect.objectContaining({ body: 'I teach piano' })]),
  });
  expect(JSON.stringify(data)).not.toMatch(/other side|argon2/);
  expect((await server.signedOut.fetch(data.uploads[0].url)).status).toBe(200);

  const employers = await employer.call('GET /me/export');
  expect(employers).toMatchObject({ postedJobs: [{ id: jobId }], applications: [], tickets: [] });
  expect(JSON.stringify(employers)).not.toContain('I teach piano');
});
