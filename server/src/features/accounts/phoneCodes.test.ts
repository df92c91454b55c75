import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MINUTE } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';

const UNREACHABLE = '+8613900000000';
const codes = new Map();
const sms = {
  async sendCode(phone, code) {
    if (phone === UNREACHABLE) throw new Error('The webhook answered 502');
    codes.set(phone, code);
  },
};

let server;
const request = (phone) => server.signedOut.send('POST /auth/otp/request', { body: { phone } });
const verify = (phone, code = codes.get(phone), role = 'seeker') =>
  server.signedOut.send('POST /auth/otp/verify', { body: { phone, code, role } });
const bodyOf = async (response) => (await response).json();

function withServer(options) {
  beforeAll(async () => void (server = await startTestServer(options)));
  afterAll(() => server.close());
}

describe('with an SMS gateway', () => {
  withServer({ sms });

  test('a code signs in once, and a returning user keeps her role', async () => {
    const phone = '+8613800138000';
    await request('138-0013-8000');
    expect((await verify(phone, '000000')).status).toBe(401);
    const { profile } = await bodyOf(verify('008613800138000', codes.get(phone)));
    expect(profile).toMatchObject({ phone, role: 'seeker' });
    expect((await verify(phone)).status).toBe(401);
    server.clock.advance(MINUTE);
    await request(phone);
    expect((await bodyOf(verify(phone, undefined, 'employer'))).profile).toMatchObject({
      id: profile.id,
      role: 'seeker',
    });
  });

  test('one code a minute, valid for five minutes', async () => {
    const phone = '+8616600138001';
    await request(phone);
    expect((await bodyOf(request(phone))).error.code).toBe('code_too_soon');
    server.clock.advance(5 * MINUTE);
    expect((await verify(phone)).status).toBe(401);
  });

  test('five wrong tries use a code up', async () => {
    const phone = '+8619900138002';
    await request(phone);
    await Promise.all(Array.from({ length: 5 }, () => verify(phone, '000000')));
    expect((await bodyOf(verify(phone))).error.code).toBe('code_tries_used');
  });

  test('twenty codes a day for one phone', async () => {
    const statuses = [];
    for (let sent = 0; sent < 21; sent++) {
      statuses.push((await request('13800138003')).status);
      server.clock.advance(MINUTE);
    }
    expect(statuses).toEqual([...Array(20).fill(204), 429]);
  });

  test('200 people behind one address each get a code', async () => {
    const answers = await Promise.all(
      Array.from({ length: 200 }, (_, person) => request(String(13_700_000_000 + person))),
    );
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([204]));
  });

  test('a code that could not be sent can be asked for again at once', async () => {
    expect((await bodyOf(request(UNREACHABLE))).error.code).toBe('sms_failed');
    expect((await bodyOf(request(UNREACHABLE))).error.code).toBe('sms_failed');
  });
});

describe('without a gateway', () => {
  withServer();

  test('phone sign-in is not offered', async () => {
    expect(await server.signedOut.call('GET /config')).toMatchObject({
      phoneSignIn: false,
      demo: null,
    });
    expect((await request('13800138000')).status).toBe(403);
    expect((await verify('13800138000', '000000')).status).toBe(403);
  });
});

describe('in the demo', () => {
  withServer({ config: { demo: true } });

  test('000000 gives one fixed user for each phone number', async () => {
    const idOf = async (phone) => (await bodyOf(verify(phone, '000000'))).profile.id;
    expect(await idOf('13800138000')).toBe(await idOf('+86 138 0013 8000'));
    expect(await idOf('13800138000')).not.toBe(await idOf('13800138001'));
    expect((await verify('13800138000', '123456')).status).toBe(401);
  });
});
