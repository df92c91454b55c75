import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { gatherWrites } from './gatherWrites';

test('frames that each wait for the last leave as one write, and an end loses none', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const received = text(connect(server.address().port, '127.0.0.1'));
  const [connection] = await once(server, 'connection');
  const [single, gathered] = [vi.spyOn(connection, '_write'), vi.spyOn(connection, '_writev')];

  gatherWrites(connection);
  for (const frame of ['a', 'b', 'c']) await new Promise((done) => connection.write(frame, done));
  await new Promise(setImmediate);
  expect([single.mock.calls.length, gathered.mock.calls.length]).toEqual([0, 1]);

  connection.write('d');
  connection.end();
  expect(await received).toBe('abcd');
  server.close();
});
