import { randomUUID } from 'node:crypto';
import { applyEvent } from '@art-jobs/contract/chat/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openChat } from '../../testing/chatClient';
import { DAY, HOUR, MINUTE } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const cardOf = (user, { id }) => user.call('GET /messages/:id/card', { params: { id } });
const respond = (user, { id }, answer, value) =>
  user.call('POST /messages/:id/respond', { params: { id }, body: { answer, value } });
const failToRespond = (user, { id }, answer, value) =>
  user.refused('POST /messages/:id/respond', { params: { id }, body: { answer, value } });
const recall = (user, { id }) => user.call('POST /messages/:id/recall', { params: { id } });
const failToRecall = async (user, { id }) =>
  (await user.refused('POST /messages/:id/recall', { params: { id } })).code;
const upcoming = async (user) => (await user.call('GET /interviews')).items;
const invite = (aheadMs = DAY, meta = {}) => ({
  type: 'invite',
  meta: {
    at: new Date(server.clock.now().getTime() + aheadMs).toISOString(),
    place: '三楼琴房',
    ...meta,
  },
});

describe('an invite', () => {
  test('moves her application to interview, and is listed for both once sent', async () => {
    const { jobId, seeker, employer } = await openChat(server);
    await seeker.call('POST /jobs/:id/applications', { params: { id: jobId } });
    const sent = await employer.say(
      invite(0, { at: '2099-03-01T10:00:00+08:00', state: 'accepted' }),
    );
    const listed = {
      id: sent.id,
      at: '2099-03-01T02:00:00.000Z',
      place: '三楼琴房',
      state: 'pending',
    };
    for (const side of [seeker, employer]) {
      expect(await side.conversation()).toMatchObject({
        application: { state: 'interview' },
        interview: listed,
      });
      expect(await upcoming(side)).toMatchObject([{ ...listed, job: { id: jobId } }]);
    }
  });

  test('takes its time in any ISO 8601 spelling that has a zone', async () => {
    const { employer } = await openChat(server);
    for (const at of ['2099-03-01T10:00+08:00', '2099-03-01T10:00:00+0800', '20990301T0200Z']) {
      await employer.say(invite(0, { at }));
      expect((await employer.conversation()).interview.at).toBe('2099-03-01T02:00:00.000Z');
    }
    for (const at of [
      '2099-03-01T10:00:00',
      '2099-03-01',
      '2099-02-30T10:00Z',
      '0000-01-01T10:00Z',
    ]) {
      const { fields } = await employer.failToSay(invite(0, { at }));
      expect(fields['meta.at']).toContain('time zone');
    }
  });

  test('comes from the employer only, for a time ahead', async () => {
    const { seeker, employer } = await openChat(server);
    expect((await seeker.failToSay(invite())).code).toBe('employer_only');
    expect((await employer.failToSay(invite(-1))).fields).toHaveProperty(['meta.at']);
    expect((await employer.failToSay(invite(DAY, { place: ' ' }))).fields).toHaveProperty([
      'meta.place',
    ]);
  });

  test('is answered once by the seeker, as an event that counts as unread', async () => {
    const { seeker, employer } = await openChat(server);
    const sent = await employer.say(invite());
    await employer.read(2);
    expect((await failToRespond(employer, sent, 'accept')).status).toBe(403);
    expect((await failToRespond(seeker, sent, 'cancel')).status).toBe(403);
    await Promise.all([respond(seeker, sent, 'accept'), respond(seeker, sent, 'accept')]);
    expect((await failToRespond(seeker, sent, 'decline')).code).toBe('already_answered');
    expect(await employer.conversation()).toMatchObject({
      lastSeq: 3,
      unread: 1,
      interview: { state: 'accepted' },
      lastMessage: { type: 'event', meta: { kind: 'accepted', targetId: sent.id, targetSeq: 2 } },
    });

    await respond(employer, sent, 'cancel');
    expect(await upcoming(seeker)).toEqual([]);
    expect((await failToRespond(seeker, (await seeker.history())[3], 'accept')).code).toBe(
      'not_answerable',
    );
  });

  test('replaces the pending one, and an accepted one only when it names it', async () => {
    const { seeker, employer } = await openChat(server);
    const first = await employer.say(invite());
    const second = await employer.say(invite(2 * DAY));
    expect((await failToRespond(seeker, first, 'accept')).code).toBe('already_answered');
    await respond(seeker, second, 'accept');
    const third = await employer.say(invite(3 * DAY));
    expect((await upcoming(seeker)).map(({ id }) => id)).toEqual([second.id, third.id]);
    const fourth = await employer.say(invite(4 * DAY, { replaces: second.id }));
    expect((await upcoming(seeker)).map(({ id }) => id)).toEqual([fourth.id]);
    expect((await seeker.conversation()).unread).toBe(4);
  });

  test('expires at its time, though a resend still gets its first ack', async () => {
    const { seeker, employer } = await openChat(server);
    const send = { ...invite(HOUR), clientId: randomUUID() };
    const sent = await employer.say(send);
    server.clock.advance(HOUR);
    expect((await failToRespond(seeker, sent, 'accept')).code).toBe('invite_expired');
    expect(await upcoming(seeker)).toEqual([]);
    expect(await employer.say(send)).toEqual(sent);
  });

  test('is a calendar file in which the place stays text', async () => {
    const { seeker, employer } = await openChat(server);
    const place = `A栋; <script>, \\ \r\nEND:VEVENT ${'琴房🎹'.repeat(20)}`;
    const { id } = await employer.say(invite(0, { at: '2099-03-01T10:00:00+08:00', place }));
    await respond(seeker, { id }, 'accept');
    const response = await seeker.send('GET /messages/:id/calendar', { params: { id } });
    const file = await response.text();
    expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    const lines = file.replaceAll('\r\n ', '').split('\r\n');
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
    expect(lines).toEqual(
      expect.arrayContaining([
        `UID:${id}`,
        'DTSTART:20990301T020000Z',
        'STATUS:CONFIRMED',
        `LOCATION:A栋\\; <script>\\, \\\\  END:VEVENT ${'琴房🎹'.repeat(20)}`,
      ]),
    );
  });
});

describe('a contact exchange', () => {
  const askWechat = { type: 'contact', meta: { kind: 'wechat', value: ' zhou_2024 ' } };
  async function talkedChat() {
    const chat = await openChat(server);
    await chat.employer.say('您好');
    return chat;
  }

  test('waits until both sides have written', async () => {
    const { seeker, employer } = await openChat(server);
    expect((await seeker.failToSay(askWechat)).code).toBe('contact_too_early');
    expect((await seeker.conversation()).canExchangeContact).toBe(false);
    await employer.say('您好');
    await seeker.say(askWechat);
    expect((await employer.failToSay(askWechat)).code).toBe('contact_pending');
  });

  test('shows nothing before consent, and then each side the other', async () => {
    const { seeker, employer } = await talkedChat();
    const request = await employer.say({
      type: 'contact',
      meta: { kind: 'phone', value: '138 0013 8000' },
    });
    expect((await cardOf(seeker, request)).value).toBeNull();
    expect((await failToRespond(employer, request, 'accept', '13900139000')).status).toBe(403);
    for (const value of [undefined, '12345'])
      expect((await failToRespond(seeker, request, 'accept', value)).fields).toHaveProperty(
        'value',
      );

    await respond(seeker, request, 'accept', '１３９００１３９０００');
    expect((await cardOf(seeker, request)).value).toBe('+8613800138000');
    expect((await cardOf(employer, request)).value).toBe('+8613900139000');
    expect(JSON.stringify([await seeker.history(), seeker.heard('message.new')])).not.toMatch(
      /13800138000|13900139000/,
    );
  });

  test('shows nothing once declined, blocked or deleted', async () => {
    const { institutionId, seeker, employer } = await talkedChat();
    const declined = await employer.say(askWechat);
    await respond(seeker, declined, 'decline');
    expect((await cardOf(seeker, declined)).value).toBeNull();

    const accepted = await employer.say(askWechat);
    await respond(seeker, accepted, 'accept', 'lin-piano');
    await seeker.call('PUT /me/blocks/:institutionId', { params: { institutionId } });
    expect((await cardOf(employer, accepted)).value).toBeNull();
    expect((await cardOf(seeker, accepted)).value).toBe('zhou_2024');
    await employer.call('DELETE /me');
    expect((await cardOf(seeker, accepted)).value).toBeNull();
  });
});

describe('a recall', () => {
  test('erases the text from history and preview, and adds no unread', async () => {
    const { seeker, employer } = await openChat(server);
    const send = { type: 'text', body: '发错了', clientId: randomUUID() };
    const sent = await seeker.say(send);
    await recall(seeker, sent);
    await recall(seeker, sent);
    expect(await seeker.say(send)).toEqual(sent);

    const history = await employer.history();
    expect(history.slice(1)).toMatchObject([
      { body: '', meta: { recalled: true } },
      { type: 'event', meta: { kind: 'recalled', targetId: sent.id } },
    ]);
    expect(await employer.conversation()).toMatchObject({ unread: 2, lastMessage: history[2] });
    const [cached, event] = employer.heard('message.new');
    expect(applyEvent(cached, event.meta)).toEqual(history[1]);
  });

  test('is for the sender, within two minutes, and not for an answered card', async () => {
    const { seeker, employer } = await openChat(server);
    server.clock.freezeAt(server.clock.now());
    const [onTime, late, answered] = [
      await seeker.say('a'),
      await seeker.say('b'),
      await employer.say(invite()),
    ];
    await respond(seeker, answered, 'accept');
    expect(await failToRecall(employer, onTime)).toBe('sender_only');
    expect(await failToRecall(employer, answered)).toBe('not_recallable');
    server.clock.advance(2 * MINUTE);
    await recall(seeker, onTime);
    server.clock.advance(1);
    expect(await failToRecall(seeker, late)).toBe('recall_too_late');
  });

  test('removes an image, and a pending interview', async () => {
    const { seeker, employer } = await openChat(server);
    const { mediaPath } = await server.image(seeker);
    const image = await seeker.say({ type: 'image', meta: { mediaPath } });
    const { url, thumbUrl } = await cardOf(employer, image);
    const statuses = () =>
      Promise.all([url, thumbUrl].map(async (link) => (await server.signedOut.fetch(link)).status));
    expect(await statuses()).toEqual([200, 200]);
    await recall(seeker, image);
    expect(await statuses()).toEqual([404, 404]);
    await expect(server.context.storage.read(mediaPath)).rejects.toThrow();

    await recall(employer, await employer.say(invite()));
    expect(await upcoming(seeker)).toEqual([]);
  });

  test("takes back what a hidden seeker's résumé card showed", async () => {
    const { jobId, seeker, employer } = await openChat(server, {
      seeker: await server.seeker({ visible: false }),
    });
    server.clock.advance(1000);
    const [first] = await seeker.history();
    const second = await seeker.say({ type: 'resume' });
    const isSeen = async () =>
      (await employer.send('GET /seekers/:userId', { params: { userId: seeker.id } })).ok;
    await recall(seeker, second);
    expect(await isSeen()).toBe(true);
    await recall(seeker, first);
    await seeker.call('POST /conversations', { body: { jobId } });
    expect(await isSeen()).toBe(false);
    expect((await employer.conversation()).score).toBeNull();
  });
});

test('a card is resolved when read, so it follows her profile and the job', async () => {
  const { jobId, seeker, employer } = await openChat(server);
  const [resume] = await seeker.history();
  const job = await employer.say({
    type: 'job',
    body: 'forged',
    meta: { jobId, salaryMax: 99_999 },
  });
  expect((await seeker.history())[1]).toMatchObject({ body: '', meta: { jobId } });
  await employer.call('PATCH /jobs/:id', { params: { id: jobId }, body: { salaryMax: 15_000 } });
  expect((await cardOf(seeker, job)).job.salaryMax).toBe(15_000);

  await seeker.call('PATCH /me/seeker', { body: { yearsExp: 9 } });
  expect((await cardOf(employer, resume)).seeker.yearsExp).toBe(9);
  server.clock.advance(1000);
  await seeker.call('PATCH /me/seeker', { body: { visible: false } });
  expect((await cardOf(employer, resume)).seeker).toBeNull();
  server.clock.advance(1000);
  await seeker.say({ type: 'resume' });
  expect((await cardOf(employer, resume)).seeker).not.toBeNull();
});
