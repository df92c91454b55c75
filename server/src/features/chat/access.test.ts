import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { joinChat, openChat } from '../../testing/chatClient';
import { addColleague } from '../../testing/staffFixtures';
import { nextEvent } from '../../testing/testClient';
import { startTestServer } from '../../testing/testServer';
import { readExcerpt } from './excerpt';
import { exportChatsOf } from './exporting';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const INVITE = { type: 'invite', meta: { at: '2099-03-01T10:00:00+08:00', place: '琴房' } };
const CLOSED = { code: 'conversation_closed', message: 'Conversation closed' };
const changes = (chatter) => nextEvent(chatter.socket, 'conversation.changed');

describe('an outsider', () => {
  test.each([
    ['another seeker', () => server.seeker()],
    ['a colleague', (employer) => addColleague(server, employer)],
    ['an admin', () => server.user('admin')],
  ])('%s cannot read, write, fetch an image or hear a thing', async (_, createOutsider) => {
    const { id, seeker, employer } = await openChat(server);
    const outsider = await joinChat(await createOutsider(employer), id);
    const { mediaPath, thumbPath } = await server.image(seeker);
    const image = await seeker.say({ type: 'image', meta: { mediaPath } });
    const invite = await employer.say(INVITE);
    await employer.read(3);
    seeker.socket.emit('typing', { conversationId: id });
    expect(await nextEvent(employer.socket, 'typing')).toEqual({
      conversationId: id,
      userId: seeker.id,
    });

    for (const [key, target, body] of [
      ['GET /conversations/:id', id],
      ['PATCH /conversations/:id', id, { closed: true }],
      ['GET /conversations/:id/messages', id],
      ['GET /messages/:id/card', image.id],
      ['GET /messages/:id/calendar', invite.id],
      ['POST /messages/:id/respond', invite.id, { answer: 'accept' }],
      ['POST /messages/:id/recall', image.id],
    ])
      expect([key, (await outsider.refused(key, { params: { id: target }, body })).status]).toEqual(
        [key, 404],
      );
    for (const path of [mediaPath, thumbPath]) {
      expect((await outsider.fetch(`/api/media/${path}`)).status).toBe(404);
      expect((await employer.fetch(`/api/media/${path}`)).status).toBe(200);
    }
    await expect(readExcerpt(server.context.db, outsider.id, id)).rejects.toThrow('Not found');
    for (const send of ['hello', { type: 'resume' }])
      expect((await outsider.failToSay(send)).code).toBe('not_found');
    await outsider.read(3);
    outsider.socket.emit('typing', { conversationId: id });
    expect((await nextEvent(outsider.socket, 'message.error')).code).toBe('not_found');

    for (const name of ['message.new', 'read', 'typing', 'unread.count'])
      expect(outsider.heard(name)).toEqual([]);
    expect(await seeker.conversation()).toMatchObject({ lastSeq: 3, unread: 1, closed: false });
    expect(seeker.heard('typing')).toEqual([]);
    expect(employer.heard('typing')).toHaveLength(1);
  });
});

test("forged cards and other people's media are refused", async () => {
  const { seeker, employer } = await openChat(server);
  const other = await openChat(server);
  const draft = await server.job(employer, { state: 'draft' });
  const { mediaPath } = await server.image(other.seeker);
  const hers = await server.image(seeker);
  for (const [sender, type, meta, field] of [
    [seeker, 'resume', { seekerId: other.seeker.id }, 'meta.seekerId'],
    [seeker, 'image', { mediaPath }, 'meta.mediaPath'],
    [employer, 'image', { mediaPath: hers.mediaPath }, 'meta.mediaPath'],
    [employer, 'job', { jobId: other.jobId }, 'meta.jobId'],
    [employer, 'job', { jobId: draft.id }, 'meta.jobId'],
    [seeker, 'job', { jobId: draft.id }, 'meta.jobId'],
  ])
    expect(Object.keys((await sender.failToSay({ type, meta })).fields)).toEqual([field]);
  expect((await employer.failToSay({ type: 'resume' })).code).toBe('seeker_only');

  await seeker.say({
    type: 'text',
    body: 'hi',
    senderId: employer.id,
    meta: { mediaPath, recalled: true },
  });
  const [, text, ...rest] = await seeker.history();
  expect([text.senderId, text.meta, rest]).toEqual([seeker.id, {}, []]);
});

test('a block closes the chat for the employer alone, and looks like any close', async () => {
  const { id, jobId, institutionId, seeker, employer } = await openChat(server);
  const params = { institutionId };
  await Promise.all([changes(employer), seeker.call('PUT /me/blocks/:institutionId', { params })]);
  for (const send of ['在吗', INVITE]) expect(await employer.failToSay(send)).toMatchObject(CLOSED);
  employer.socket.emit('typing', { conversationId: id });
  await seeker.say('I can still write');
  expect(await employer.conversation()).toMatchObject({
    closed: true,
    closedByMe: false,
    blockedByMe: false,
    score: null,
  });
  expect(await seeker.conversation()).toMatchObject({ closed: false, blockedByMe: true });
  expect(await seeker.refused('POST /conversations', { body: { jobId } })).toMatchObject({
    code: 'chat_unblock_first',
    values: { institutionId },
  });
  expect(seeker.heard('typing')).toEqual([]);

  await Promise.all([
    changes(employer),
    seeker.call('DELETE /me/blocks/:institutionId', { params }),
  ]);
  await employer.say('您好');
});

test.each([
  ['hides', (her) => her.call('PATCH /me/seeker', { body: { visible: false } })],
  ['blocks', (her, params) => her.call('PUT /me/blocks/:institutionId', { params })],
])('a chat that was opened but never written in is gone once she %s', async (_how, withdraw) => {
  const [her, owner] = [await server.seeker(), await server.employer()];
  const { id } = await owner.call('POST /conversations', { body: { seekerId: her.id } });
  const employer = await joinChat(owner, id);
  expect((await owner.call('GET /conversations')).items).toHaveLength(1);

  await withdraw(her, { institutionId: owner.institutionId });
  expect(await owner.call('GET /conversations')).toEqual({ items: [], nextCursor: null });
  expect((await owner.refused('GET /conversations/:id', { params: { id } })).status).toBe(404);
  expect(await employer.failToSay('您好')).toMatchObject(CLOSED);
  expect(await employer.failToSay(INVITE)).toMatchObject(CLOSED);
});

test('a chat that has begun goes on after she hides', async () => {
  const [her, owner] = [await server.seeker(), await server.employer()];
  const { id } = await owner.call('POST /conversations', { body: { seekerId: her.id } });
  const employer = await joinChat(owner, id);
  await employer.say('您好');
  await her.call('PATCH /me/seeker', { body: { visible: false } });
  expect((await employer.say('还在看机会吗？')).seq).toBe(2);
  expect((await employer.conversation()).closed).toBe(false);
});

test('a close stops both sides, and only the side that closed can reopen', async () => {
  const { id, seeker, employer } = await openChat(server);
  const invite = await employer.say(INVITE);
  const setClosed = (user, closed) =>
    user.call('PATCH /conversations/:id', { params: { id }, body: { closed } });
  await Promise.all([changes(seeker), setClosed(employer, true)]);
  expect(await setClosed(seeker, false)).toMatchObject({ closed: true, closedByMe: false });
  for (const side of [seeker, employer])
    expect(await side.failToSay('hello')).toMatchObject(CLOSED);
  const answering = (answer) => ({ params: { id: invite.id }, body: { answer } });
  expect(await seeker.refused('POST /messages/:id/respond', answering('accept'))).toMatchObject(
    CLOSED,
  );
  await seeker.call('POST /messages/:id/respond', answering('decline'));

  await setClosed(employer, false);
  await seeker.say('hello');
});

test("a suspension stops the institution's sends until it is lifted", async () => {
  const { institutionId: id, employer } = await openChat(server);
  const admin = await server.user('admin');
  const suspend = (suspended) =>
    admin.call('PUT /admin/institutions/:id/suspension', { params: { id }, body: { suspended } });
  await Promise.all([changes(employer), suspend(true)]);
  expect((await employer.failToSay('您好')).code).toBe('institution_suspended');
  await suspend(false);
  await employer.say('您好');
});

test("a member's leaving closes their chats and calls off their interviews", async () => {
  const owner = await server.employer();
  const { jobId, seeker, employer } = await openChat(server, {
    employer: await addColleague(server, owner),
  });
  await employer.say(INVITE);
  await Promise.all([
    changes(seeker),
    owner.call('DELETE /me/institution/members/:userId', { params: { userId: employer.id } }),
  ]);
  for (const side of [seeker, employer])
    expect(await side.failToSay('hello')).toMatchObject(CLOSED);
  expect(await seeker.conversation()).toMatchObject({
    closed: true,
    interview: null,
    lastMessage: { meta: { kind: 'cancelled' } },
  });
  expect(await employer.conversation()).toMatchObject({ score: null, application: null });
  expect(await seeker.call('POST /conversations', { body: { jobId } })).toMatchObject({
    employerId: owner.id,
    closed: false,
  });
});

test('a deleted account leaves the other side its text, from "Deleted user", until both are gone', async () => {
  const { id, seeker, employer } = await openChat(server);
  const { mediaPath } = await server.image(seeker);
  await seeker.say({ type: 'image', meta: { mediaPath } });
  await seeker.say('再见');
  await employer.say('her export leaves this out');
  expect(
    (await exportChatsOf(server.context.db, seeker.id)).messages.map(({ body }) => body),
  ).toEqual(['', '', '再见']);

  await seeker.call('DELETE /me');
  expect(await employer.failToSay('hello')).toMatchObject(CLOSED);
  expect((await employer.fetch(`/api/media/${mediaPath}`)).status).toBe(404);
  await server.runTasks();
  expect(await employer.conversation()).toMatchObject({
    unread: 3,
    peer: { displayName: 'Deleted user', deleted: true },
  });
  expect((await employer.history()).slice(0, 3).map(({ body, meta }) => [body, meta])).toEqual([
    ['', { removed: true }],
    ['', { removed: true }],
    ['再见', {}],
  ]);

  await employer.call('DELETE /me');
  await server.runTasks();
  const left =
    'select id from conversations where id = $1 union select id from messages where conversation_id = $1';
  expect((await server.context.pool.query(left, [id])).rows).toEqual([]);
});
