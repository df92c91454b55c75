import { contactFields, type MessageOf } from '@art-jobs/contract/chat/messages';
import type { ContactKind } from '@art-jobs/contract/chat/vocabulary';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, parseInput } from '../../platform/http/ApiError';
import { users } from '../accounts/tables';
import { haveBothWritten, peerOf, type Seat } from './access';
import { readMessages } from './history';
import type { Prepared } from './sendMessage';
import { contactDetails, messages } from './tables';

interface Offer {
  kind: ContactKind;
  value?: string;
}

async function ownDetail(
  db: Queryable,
  userId: string,
  { kind, value }: Offer,
  field: string,
): Promise<string> {
  const [account] =
    kind === 'phone' && value === undefined
      ? await db.select({ phone: users.phone }).from(users).where(eq(users.id, userId))
      : [];
  return parseInput(contactFields[kind], value ?? account?.phone, field);
}

export async function prepareContactRequest(
  tx: Queryable,
  seat: Seat,
  offer: Offer,
): Promise<Prepared> {
  if (!haveBothWritten(seat)) throw new ApiError('contact_too_early');
  const meta = { kind: offer.kind, state: 'pending' } as const;
  const pending = await readMessages(
    tx,
    and(
      eq(messages.conversationId, seat.id),
      sql`type = 'contact' and meta @> ${JSON.stringify(meta)}::jsonb`,
    ),
  );
  if (pending.length > 0) throw new ApiError('contact_pending');
  const { userId } = seat;
  const value = await ownDetail(tx, userId, offer, 'meta.value');
  return {
    content: { type: 'contact', body: '', meta },
    record: ({ id: messageId }) => tx.insert(contactDetails).values({ messageId, userId, value }),
  };
}

export async function giveContact(
  tx: Queryable,
  userId: string,
  request: MessageOf<'contact'>,
  typed: string | undefined,
): Promise<void> {
  const value = await ownDetail(tx, userId, { kind: request.meta.kind, value: typed }, 'value');
  await tx.insert(contactDetails).values({ messageId: request.id, userId, value });
}

/** Shown once accepted, and only while the conversation is open to the reader. */
export async function readPeerContact(
  db: Queryable,
  seat: Seat,
  request: MessageOf<'contact'>,
): Promise<string | null> {
  if (request.meta.state !== 'accepted' || seat.refusal) return null;
  const [detail] = await db
    .select()
    .from(contactDetails)
    .where(
      and(
        eq(contactDetails.messageId, request.id),
        eq(contactDetails.userId, peerOf(seat, seat.userId)),
      ),
    );
  return detail?.value ?? null;
}
