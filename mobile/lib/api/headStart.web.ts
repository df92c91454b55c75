import { unanswered } from './ApiError';
import type { Reply } from './headStart';

/** A failure is the name of its error. */
type Outcome = Reply | string;

interface HeadStart {
  url: string;
  authorization: string;
  reply: Promise<Outcome>;
  outcome?: Outcome;
}

declare global {
  interface Window {
    /** Set by `public/index.html`. */
    headStart?: HeadStart;
  }
}

function headStartFor(url: string, authorization: unknown): HeadStart | undefined {
  const { headStart } = window;
  return headStart?.url === url && headStart.authorization === authorization
    ? headStart
    : undefined;
}

export async function takeHeadStart(
  url: string,
  authorization: unknown,
): Promise<Reply | undefined> {
  const headStart = headStartFor(url, authorization);
  if (!headStart) return undefined;
  delete window.headStart;
  const reply = await headStart.reply;
  if (reply === 'TimeoutError') throw unanswered('timeout');
  return typeof reply === 'string' ? undefined : reply;
}

export function peekAtHeadStart(url: string, authorization: unknown): Reply | undefined {
  const outcome = headStartFor(url, authorization)?.outcome;
  return typeof outcome === 'string' ? undefined : outcome;
}
