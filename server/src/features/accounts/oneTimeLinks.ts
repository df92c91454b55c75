import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import type { Platform } from '../../platform/platform';
import { hashToken, randomToken } from '../../platform/tokens';
import { oneTimeLinks } from './tables';

type Link = typeof oneTimeLinks.$inferSelect;

const VALID_HOURS = 24;

/** A user's earlier link stops working. Resolves with the token for `/setup/…` or `/reset/…`. */
export async function issueLink(
  { db, clock }: Platform,
  purpose: Link['purpose'],
  userId?: string,
): Promise<string> {
  const token = randomToken();
  if (userId) await revokeLinks(db, userId);
  const expiresAt = addHours(clock.now(), VALID_HOURS).toISOString();
  await db.insert(oneTimeLinks).values({ tokenHash: hashToken(token), purpose, userId, expiresAt });
  return token;
}

export async function revokeLinks(db: Queryable, userId: string): Promise<void> {
  await db.delete(oneTimeLinks).where(eq(oneTimeLinks.userId, userId));
}

export async function redeemLink(
  db: Queryable,
  now: Date,
  purpose: Link['purpose'],
  token: string,
): Promise<Link> {
  const [link] = await db
    .delete(oneTimeLinks)
    .where(
      and(
        eq(oneTimeLinks.tokenHash, hashToken(token)),
        eq(oneTimeLinks.purpose, purpose),
        gt(oneTimeLinks.expiresAt, now.toISOString()),
      ),
    )
    .returning();
  return found(link, 'link_expired');
}

export async function clearExpiredLinks({ db, clock }: Platform): Promise<void> {
  await db.delete(oneTimeLinks).where(lt(oneTimeLinks.expiresAt, clock.now().toISOString()));
}
