import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { createSmsWebhook } from './sms';

const received: unknown[] = [];
const webhook = createServer(async (request, response) => {
  received.push({ authorization: request.headers.authorization, body: await json(request) });
  response.writeHead(Number(request.url!.slice(1)), { location: '/204' }).end();
});
await once(webhook.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void webhook.close());

const answering = (status: number) =>
  createSmsWebhook({
    url: `http://127.0.0.1:${(webhook.address() as AddressInfo).port}/${status}`,
    token: 'shared',
  });

test('the webhook gets the phone, the code and the token', async () => {
  await answering(204).sendCode('+8613800138000', '123456');
  expect(received).toEqual([
    { authorization: 'Bearer shared', body: { phone: '+8613800138000', code: '123456' } },
  ]);
});

test.each([500, 307])('an answer of %i is a failure', async (status) => {
  await expect(answering(status).sendCode('+8613800138000', '123456')).rejects.toThrow();
});
