import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { MessageAck, MessageError, ServerEvents } from '@art-jobs/contract/chat/events';
import type { Message } from '@art-jobs/contract/chat/messages';
import type { Conversation } from '@art-jobs/contract/chat/schemas';
import type { Socket } from 'socket.io-client';
import type { Fixtures, TestEmployer, TestUser } from './fixtures';
import { nextEvent } from './testClient';

type Payload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];
/** A text, or the fields of a `message.send`, which need not be valid. */
type Sendable = string | Record<string, unknown>;

/** One user with one socket, in one conversation. */
export interface Chatter extends TestUser {
  socket: Socket;
  /** Every event of this name since the socket connected. */
  heard<Name extends keyof ServerEvents>(name: Name): Payload<Name>[];
  /** Resolves with the ack or the error. */
  attempt(message: Sendable): Promise<MessageAck | MessageError>;
  say(message: Sendable): Promise<MessageAck>;
  failToSay(message: Sendable): Promise<MessageError>;
  read(seq: number): Promise<void>;
  /** Waits for whatever the server has already sent to this socket. */
  settle(): Promise<void>;
  conversation(): Promise<Conversation>;
  history(): Promise<Message[]>;
}

export async function joinChat(user: TestUser, conversationId: string): Promise<Chatter> {
  const socket = await user.connect();
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  const params = { id: conversationId };

  function attempt(message: Sendable): Promise<MessageAck | MessageError> {
    const fields = typeof message === 'string' ? { type: 'text', body: message } : message;
    const send = { conversationId, clientId: randomUUID(), ...fields };
    const isMine = ({ clientId }: MessageAck | MessageError): boolean => clientId === send.clientId;
    socket.emit('message.send', send);
    return Promise.race(
      ['message.ack', 'message.error'].map((name) => nextEvent(socket, name, isMine)),
    );
  }

  return {
    ...user,
    socket,
    heard: <Name extends keyof ServerEvents>(name: Name) =>
      events.filter((event) => event.name === name).map(({ payload }) => payload as Payload<Name>),
    attempt,
    async say(message) {
      const answer = await attempt(message);
      assert.ok('seq' in answer, `Refused: ${JSON.stringify(answer)}`);
      return answer;
    },
    async failToSay(message) {
      const answer = await attempt(message);
      assert.ok('code' in answer, `Not refused: ${JSON.stringify(message)}`);
      return answer;
    },
    read: (seq) => socket.emitWithAck('read', { conversationId, seq }),
    settle: () => socket.emitWithAck('probe'),
    conversation: () => user.call('GET /conversations/:id', { params }),
    async history() {
      const messages: Message[] = [];
      for (let cursor: string | null | undefined; cursor !== null;) {
        const query = { afterSeq: 0, limit: 100, cursor };
        const page = await user.call('GET /conversations/:id/messages', { params, query });
        messages.push(...page.items);
        cursor = page.nextCursor;
      }
      return messages;
    },
  };
}

export interface TestChat {
  id: string;
  jobId: string;
  institutionId: string;
  seeker: Chatter;
  employer: Chatter;
}

/** A seeker has tapped "Chat now", so message 1 is her résumé card. Both sides are connected. */
export async function openChat(
  fixtures: Fixtures,
  given: { seeker?: TestUser; employer?: TestEmployer } = {},
): Promise<TestChat> {
  const seeker = given.seeker ?? (await fixtures.seeker());
  const employer = given.employer ?? (await fixtures.employer());
  const { id: jobId } = await fixtures.job(employer);
  const { id } = await seeker.call('POST /conversations', { body: { jobId } });
  return {
    id,
    jobId,
    institutionId: employer.institutionId,
    seeker: await joinChat(seeker, id),
    employer: await joinChat(employer, id),
  };
}
