import { Socket } from 'node:net';

const corked = new Set<Socket>();

function uncorkAll(): void {
  for (const socket of corked) socket.uncork();
  corked.clear();
}

function writeAtEndOfTurn(this: Socket, chunk: Uint8Array | string, done?: unknown): boolean {
  if (corked.size === 0) setImmediate(uncorkAll);
  if (!corked.has(this)) {
    corked.add(this);
    this.cork();
  }
  // The next frame is held back until this one is reported written. A failure still comes as 'error'.
  if (typeof done === 'function') process.nextTick(done);
  return Socket.prototype.write.call(this, chunk);
}

/**
 * Sends all that a WebSocket's TCP connection is given in one turn of the event loop as one write.
 * A message brings two events to each side, and a system call for each was a third of the server's time.
 */
export function gatherWrites(connection: Socket): void {
  connection.write = writeAtEndOfTurn;
}
