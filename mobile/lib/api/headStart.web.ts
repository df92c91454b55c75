import { unanswered } from './ApiError';
import type { Reply } from './headStart';

declare global {
  interface Window {
    /** Set by `public/index.html`. A failed reply is the name of its error. */
    headStart?: { url: string; authorization: string; reply: Promise<Reply | string> };
  }
}

export async function takeHeadStart(
  url: string,
  authorization: unknown,
): Promise<Reply | undefined> {
  const { headStart } = window;
  if (headStart?.url !== url || headStart.authorization !== authorization) return undefined;
  delete window.headStart;
  const reply = await headStart.reply;
  if (reply === 'TimeoutError') throw unanswered('timeout');
  return typeof reply === 'string' ? undefined : reply;
}
