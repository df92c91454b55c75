import type { Message } from '@art-jobs/contract/chat/messages';
import type { Queryable } from '../../platform/database/database';
import { peerOf, takeSeat } from './access';
import { readHistory } from './history';

const EXCERPT_LENGTH = 20;

export interface Excerpt {
  /** The other person, whose account may be gone. */
  subjectUserId: string;
  institutionId: string;
  messages: Message[];
}

/** What a participant's report shows the staff. */
export async function readExcerpt(
  db: Queryable,
  userId: string,
  conversationId: string,
): Promise<Excerpt> {
  const seat = await takeSeat(db, userId, conversationId);
  const { items } = await readHistory(db, seat, { limit: EXCERPT_LENGTH });
  return {
    subjectUserId: peerOf(seat, userId),
    institutionId: seat.institutionId,
    messages: items,
  };
}
