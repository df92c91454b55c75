import type { Session } from '@art-jobs/contract/accounts/schemas';
import { createTestClient, type TestClient } from '@art-jobs/server/testing/testClient';
import type { TestServer } from '@art-jobs/server/testing/testServer';
import jwt from 'jsonwebtoken';

/** A seeker and an employer who are talking. */
export interface Pair {
  seeker: Session;
  employer: Session;
  conversationId: string;
}

export async function seedPair(server: TestServer): Promise<Pair> {
  const [seeker, employer] = [await server.seeker(), await server.employer()];
  const { id: jobId } = await server.job(employer);
  const { id: conversationId } = await seeker.call('POST /conversations', { body: { jobId } });
  return {
    seeker: await seeker.newSession(),
    employer: await employer.newSession(),
    conversationId,
  };
}

export async function times<T>(count: number, make: (index: number) => Promise<T>): Promise<T[]> {
  const made: T[] = [];
  for (let index = 0; index < count; index++) made.push(await make(index));
  return made;
}

/** Refreshes the session, in place, when its access token is about to expire. */
export async function accessTokenOf(url: string, session: Session): Promise<string> {
  if ((jwt.decode(session.accessToken, { json: true })!.exp ?? 0) * 1000 < Date.now() + 60_000) {
    const body = { refreshToken: session.refreshToken };
    Object.assign(session, await createTestClient(url).call('POST /auth/refresh', { body }));
  }
  return session.accessToken;
}

export function clientOf({ url }: { url: string }, session?: Session): TestClient {
  return createTestClient(url, () => session && accessTokenOf(url, session));
}
