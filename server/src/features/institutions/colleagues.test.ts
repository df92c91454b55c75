import { limits } from '@art-jobs/contract/limits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestUser } from '../../testing/fixtures';
import { addColleague } from '../../testing/staffFixtures';
import { DAY } from '../../testing/testClock';
import { startTestServer, type TestServer } from '../../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const REMOVE = 'DELETE /me/institution/members/:userId';
const ACCEPT = 'POST /invites/accept';
const remove = (by: TestUser, whom: TestUser) => by.call(REMOVE, { params: { userId: whom.id } });
const membershipOf = async (user: TestUser) => (await user.call('GET /me')).membership;

async function invite(owner: TestUser) {
  const { id, token } = await owner.call('POST /me/institution/invites');
  return { id, body: { token, title: '人事' } };
}

describe('invites', () => {
  test('a seeker who accepts one becomes an employer there, and keeps her profile', async () => {
    const owner = await server.employer();
    const seeker = await server.seeker();
    const { body } = await invite(owner);
    expect((await seeker.call('POST /invites/preview', { body })).id).toBe(owner.institutionId);
    await seeker.call(ACCEPT, { body });
    expect(await seeker.call('GET /me')).toMatchObject({
      role: 'employer',
      seeker: { discipline: 'music' },
      membership: { title: '人事', isOwner: false },
    });
    const { items } = await seeker.call('GET /me/institution/members');
    expect(items.map(({ userId }) => userId)).toEqual([owner.id, seeker.id]);
  });

  test('one invite lets in one of five who race for it', async () => {
    const owner = await server.employer();
    const { body } = await invite(owner);
    const racers = await Promise.all(Array.from({ length: 5 }, () => server.user('employer')));
    const answers = await Promise.all(racers.map((racer) => racer.send(ACCEPT, { body })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404, 404]);
    expect((await owner.call('GET /me/institution/members')).items).toHaveLength(2);
  });

  test('it dies when revoked, after 7 days, and when its owner leaves', async () => {
    const owner = await server.employer();
    await addColleague(server, owner);
    const user = await server.user('employer');
    const refusal = async ({ body }: { body: object }) =>
      (await user.refused(ACCEPT, { body })).code;

    const revoked = await invite(owner);
    const params = { id: revoked.id };
    const stranger = await server.employer();
    expect((await stranger.refused('DELETE /me/institution/invites/:id', { params })).status).toBe(
      404,
    );
    await owner.call('DELETE /me/institution/invites/:id', { params });
    expect(await refusal(revoked)).toBe('colleague_invite_gone');

    const expired = await invite(owner);
    server.clock.advance(7 * DAY);
    expect(await refusal(expired)).toBe('colleague_invite_gone');
    expect((await owner.call('GET /me/institution/invites')).items).toEqual([]);

    const orphaned = await invite(owner);
    await remove(owner, owner);
    expect(await refusal(orphaned)).toBe('colleague_invite_gone');
  });

  test('only the owner of an approved institution invites, up to the limit', async () => {
    const owner = await server.employer();
    const refusalFor = async (user: TestUser) => user.refused('POST /me/institution/invites');
    expect((await refusalFor(await addColleague(server, owner))).code).toBe('owner_only');
    expect((await refusalFor(await server.employer({ verifyState: 'pending' }))).code).toBe(
      'not_verified',
    );
    for (let made = 0; made < limits.colleagueInvites.unused; made += 1) await invite(owner);
    expect((await refusalFor(owner)).message).toContain('limit of 20');
  });

  test('a refusal does not use it up, and an own pending application gives way', async () => {
    const owner = await server.employer();
    const { body } = await invite(owner);
    expect((await (await server.employer()).refused(ACCEPT, { body })).code).toBe('already_member');
    expect((await (await server.user('admin')).refused(ACCEPT, { body })).code).toBe(
      'staff_cannot_hire',
    );
    const early = await server.employer({ verifyState: 'pending' });
    expect((await early.call(ACCEPT, { body })).id).toBe(owner.institutionId);
  });
});

describe('leaving', () => {
  test("a removed member's jobs pass to the owner, and her chats close", async () => {
    const owner = await server.employer();
    const colleague = await addColleague(server, owner);
    const job = await server.job(colleague);
    const seeker = await server.seeker();
    const chat = await seeker.call('POST /conversations', { body: { jobId: job.id } });
    const socket = await seeker.connect();
    const changed = new Promise((resolve) => socket.once('conversation.changed', resolve));

    await remove(owner, colleague);
    await changed;
    socket.close();
    expect(await membershipOf(colleague)).toBeNull();
    const next = await seeker.call('POST /conversations', { body: { jobId: job.id } });
    expect([chat.employerId, next.employerId]).toEqual([colleague.id, owner.id]);
  });

  test('a member removes nobody else, and an owner no outsider', async () => {
    const owner = await server.employer();
    const colleague = await addColleague(server, owner);
    const params = { userId: owner.id };
    expect((await colleague.refused(REMOVE, { params })).code).toBe('owner_only');
    expect((await (await server.employer()).refused(REMOVE, { params })).status).toBe(404);
  });

  test('the longest-standing member takes over from the owner', async () => {
    const owner = await server.employer();
    const first = await addColleague(server, owner);
    const second = await addColleague(server, owner);
    const { id } = await server.job(owner);
    await remove(owner, owner);
    expect((await membershipOf(first))?.isOwner).toBe(true);
    expect((await membershipOf(second))?.isOwner).toBe(false);
    expect(await first.call('GET /jobs/:id', { params: { id } })).toMatchObject({
      state: 'open',
      postedBy: first.id,
    });
  });

  test('when all leave at once, jobs close, requests end and the code is released', async () => {
    const creditCode = '91350100M000100Y43';
    const owner = await server.employer({ creditCode });
    const colleague = await addColleague(server, owner);
    const job = await server.job(owner);
    await owner.call('POST /consultant-requests', { body: { jobId: job.id } });
    await Promise.all([remove(owner, owner), remove(colleague, colleague)]);

    expect((await owner.call('GET /jobs/:id', { params: { id: job.id } })).state).toBe('closed');
    const consultant = await server.user('consultant');
    expect((await consultant.call('GET /consultant-requests/queue')).items).toEqual([]);
    const successor = await server.employer({ creditCode });
    expect((await membershipOf(successor))?.institution.verifyState).toBe('approved');
  });
});
