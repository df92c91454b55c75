import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openChat } from '../testing/chatClient';
import { waitFor } from '../testing/processes/child';
import { startTestServer } from '../testing/testServer';

// The embedded store has one connection, so its transactions never overlap.
describe('two changes that cross', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  /** Stalls `first` on a lock, lets `second` get as far as it can, and then lets both go on. */
  async function cross(lock, first, second) {
    const { pool } = server.context;
    const stalled = async () => {
      const { rowCount } = await pool.query(`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
      return rowCount;
    };
    const holder = await pool.connect();
    try {
      await holder.query(`begin; ${lock}`);
      const results = [first()];
      await waitFor('the first change to stall', stalled);
      let hasEnded = false;
      results.push(second().finally(() => (hasEnded = true)));
      await waitFor('the second change', async () => hasEnded || (await stalled()) === 2);
      await holder.query('rollback');
      return await Promise.all(results);
    } finally {
      holder.release(true);
    }
  }

  const statuses = (responses) => responses.map(({ status }) => status);

  test('a rename in the profile and one in the account both go through', async () => {
    const her = await server.seeker();
    const responses = await cross(
      `select from seekers where user_id = '${her.id}' for update`,
      () => her.send('PATCH /me/seeker', { body: { displayName: '甲' } }),
      () => her.send('PATCH /me', { body: { displayName: '乙' } }),
    );
    expect(statuses(responses)).toEqual([200, 200]);
    expect((await her.call('GET /me')).displayName).toBe('乙');
  });

  test("a deletion wins over the owner's resubmission", async () => {
    const owner = await server.employer({ verifyState: 'rejected' });
    const body = { ...(await owner.call('GET /me/institution')), title: '校长' };
    const responses = await cross(
      `select from institutions where id = '${owner.institutionId}' for update`,
      () => owner.send('DELETE /me'),
      () => owner.send('POST /institutions', { body }),
    );
    expect(statuses(responses)).toEqual([204, 401]);
  });

  test('an image that is being sent to one chat survives its recall from another', async () => {
    const seeker = await server.seeker();
    const [earlier, later] = [
      await openChat(server, { seeker }),
      await openChat(server, { seeker }),
    ];
    const { mediaPath } = await server.image(seeker);
    const image = { type: 'image', meta: { mediaPath } };
    const { id } = await earlier.seeker.say(image);
    await cross(
      `select from unread_totals where user_id = '${later.employer.id}' for update`,
      () => later.seeker.say(image),
      () => seeker.call('POST /messages/:id/recall', { params: { id } }),
    );
    expect((await later.employer.fetch(`/api/media/${mediaPath}`)).status).toBe(200);
    expect((await earlier.employer.fetch(`/api/media/${mediaPath}`)).status).toBe(404);
  });

  test('a block by name binds an institution that is being approved', async () => {
    const name = '正在审核的学校';
    const her = await server.seeker();
    const admin = await server.user('admin');
    const owner = await server.employer({ name, verifyState: 'pending' });
    const review = { params: { id: owner.institutionId }, body: { verifyState: 'approved' } };
    await cross(
      'lock table staff_log',
      () => admin.call('POST /admin/institutions/:id/review', review),
      () => her.call('POST /me/blocks', { body: { nameOrCode: name } }),
    );
    const profile = await owner.send('GET /seekers/:userId', { params: { userId: her.id } });
    expect(profile.status).toBe(404);
  });
});
