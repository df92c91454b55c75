import '@/testing/render';
import { accountStorage, deviceStorage } from '@/lib/platform/storage';
import { eraseSession, saveSession } from '@/lib/session/lifecycle';
import { readDraft, writeDraft } from '@/stores/drafts';
import { currentUserId, useSession } from '@/stores/session';
import { employer, seeker, sessionFor } from '@/testing/accounts';
import { callsTo, noAnswer, refusal, serve } from '@/testing/server';
import { api, upload } from './api';
import { http } from './http';
import { isOnline } from './online';
import { freshAccessToken } from './tokens';

const renewed = sessionFor(seeker);
const fail = (error: Error) => () => Promise.reject(error);

beforeEach(async () => {
  await saveSession(sessionFor(seeker, -1));
  serve({
    'GET /me': ({ token }) =>
      token === renewed.accessToken ? seeker : Promise.reject(refusal('unauthenticated')),
    'POST /auth/refresh': renewed,
  });
});

test('five requests that get 401 together share one refresh', async () => {
  const answers = await Promise.all(Array.from({ length: 5 }, () => api('GET /me')));
  expect(answers).toEqual(Array(5).fill(seeker));
  expect(callsTo('POST /auth/refresh')).toHaveLength(1);
  expect(callsTo('GET /me')).toHaveLength(10);
  expect(await deviceStorage.get('session')).toEqual(renewed);
});

test('a request is retried only once', async () => {
  serve({ 'GET /me': fail(refusal('unauthenticated')) });
  await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(callsTo('GET /me')).toHaveLength(2);
});

test('tokens that another browser tab rotated are used without a refresh', async () => {
  await deviceStorage.set('session', renewed);
  expect(await api('GET /me')).toEqual(seeker);
  expect(callsTo('POST /auth/refresh')).toEqual([]);
});

test.each([
  ['no network', noAnswer(), 'offline', false],
  ['a timeout', noAnswer('ETIMEDOUT'), 'timeout', true],
  ['an outage', refusal('unavailable'), 'unavailable', true],
])('a refresh that meets %s leaves the user signed in', async (_cause, error, code, online) => {
  serve({ 'POST /auth/refresh': fail(error) });
  await expect(api('GET /me')).rejects.toMatchObject({ code });
  expect(currentUserId()).toBe(seeker.id);
  expect(isOnline()).toBe(online);
});

test('a refused refresh ends the session, and keeps the drafts for the same user only', async () => {
  writeDraft('ticket', 'Half a thought');
  serve({ 'POST /auth/refresh': fail(refusal('unauthenticated')) });
  await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toEqual({ session: null, expired: seeker });

  await saveSession(sessionFor(employer));
  expect(readDraft('ticket')).toBeUndefined();
  await saveSession(sessionFor(seeker));
  expect(readDraft('ticket')).toBe('Half a thought');
});

test('a refresh that returns after sign-out does not sign the user in again', async () => {
  serve({ 'POST /auth/refresh': () => eraseSession().then(() => renewed) });
  await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(currentUserId()).toBeUndefined();
  expect(await deviceStorage.get('session')).toBeUndefined();
});

test('an answer for one account is not handed to the next, nor is a late write kept', async () => {
  serve({
    'GET /me': async () => {
      await eraseSession();
      await saveSession(sessionFor(employer));
      return seeker;
    },
  });
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'cancelled' });
  await accountStorage(seeker.id).set('outbox', ['late']);
  expect(await accountStorage(seeker.id).entries('')).toEqual({});
});

test('an upload renews an expired token first, has no time limit and reports progress', async () => {
  serve({ 'POST /media': { mediaPath: 'a.jpg', thumbPath: 'b.jpg' } as never });
  const request = jest.spyOn(http, 'request');
  const onProgress = jest.fn();
  await upload('POST /media', new FormData(), { onProgress });

  expect(callsTo('POST /media').map(({ token }) => token)).toEqual([renewed.accessToken]);
  const [sent] = request.mock.lastCall!;
  expect(sent.timeout).toBe(0);
  sent.onUploadProgress!({ progress: 0.5 } as never);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a token is read by an atob that insists on padding', async () => {
  const decode = jest.spyOn(globalThis, 'atob');
  const session = sessionFor(seeker);
  // {"exp":99999999999}, unpadded.
  await saveSession({ ...session, accessToken: 'header.eyJleHAiOjk5OTk5OTk5OTk5fQ.signature' });
  await freshAccessToken();
  expect(decode).toHaveBeenLastCalledWith('eyJleHAiOjk5OTk5OTk5OTk5fQ==');
});
