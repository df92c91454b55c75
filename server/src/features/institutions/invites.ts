import type {
  ColleagueInvite,
  Institution,
  IssuedInvite,
  JoinRequest,
} from '@art-jobs/contract/institutions/schemas';
import type { InstitutionSummary } from '@art-jobs/contract/institutions/summary';
import { limits } from '@art-jobs/contract/limits';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { addDays } from 'date-fns/addDays';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError, found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import { requireAccess, type MemberViewer, type Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { hashToken, randomToken } from '../../platform/tokens';
import { updateUser } from '../accounts/profile';
import { leaveInstitution } from './leaving';
import { findMember, lockApplicant, nameApplicant } from './membership';
import { readInstitution, summaryColumns } from './read';
import { isVerifiedInstitution, lockInstitution } from './standing';
import { colleagueInvites as invites, institutions, members } from './tables';

const inviteColumns = {
  id: invites.id,
  createdAt: invites.createdAt,
  expiresAt: invites.expiresAt,
};

export async function issueInvite(
  { db, clock }: Platform,
  owner: MemberViewer,
): Promise<IssuedInvite> {
  const { institutionId } = requireAccess(owner, 'verified').membership;
  const { unused, validDays } = limits.colleagueInvites;
  const now = clock.now();
  const token = randomToken();
  return db.transaction(async (tx) => {
    await lockInstitution(tx, institutionId);
    if (!(await findMember(tx, owner.userId))?.isOwner) throw new ApiError('owner_only');
    const ours = eq(invites.institutionId, institutionId);
    await tx.delete(invites).where(and(ours, lte(invites.expiresAt, now.toISOString())));
    if ((await tx.$count(invites, ours)) >= unused)
      throw new ApiError('too_many_colleague_invites', { limit: unused });
    const [invite] = await tx
      .insert(invites)
      .values({
        institutionId,
        tokenHash: hashToken(token),
        createdAt: now.toISOString(),
        expiresAt: addDays(now, validDays).toISOString(),
      })
      .returning(inviteColumns);
    return { ...found(invite), token };
  });
}

export async function listInvites(
  { db, clock }: Platform,
  { membership }: MemberViewer,
  { cursor, limit }: PageQuery,
): Promise<Page<ColleagueInvite>> {
  const rows = await db
    .select(inviteColumns)
    .from(invites)
    .where(
      and(
        eq(invites.institutionId, membership.institutionId),
        gt(invites.expiresAt, clock.now().toISOString()),
        pastCursor(cursor, [invites.createdAt, invites.id]),
      ),
    )
    .orderBy(desc(invites.createdAt), desc(invites.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function revokeInvite(
  { db }: Platform,
  { membership }: MemberViewer,
  id: string,
): Promise<void> {
  const [revoked] = await db
    .delete(invites)
    .where(and(eq(invites.id, id), eq(invites.institutionId, membership.institutionId)))
    .returning();
  found(revoked);
}

export async function previewInvite(
  db: Queryable,
  now: Date,
  token: string,
): Promise<InstitutionSummary> {
  const [institution] = await db
    .select(summaryColumns)
    .from(invites)
    .innerJoin(institutions, eq(institutions.id, invites.institutionId))
    .where(
      and(
        eq(invites.tokenHash, hashToken(token)),
        gt(invites.expiresAt, now.toISOString()),
        isVerifiedInstitution,
      ),
    );
  return found(institution, 'colleague_invite_gone');
}

/** A colleague who began a verification of her own before the invite came just drops it. */
async function dropOwnApplication(tx: Queryable, now: Date, userId: string): Promise<void> {
  const [current] = await tx
    .select({ id: institutions.id, verifyState: institutions.verifyState })
    .from(members)
    .innerJoin(institutions, eq(institutions.id, members.institutionId))
    .where(eq(members.userId, userId));
  if (!current) return;
  // Locking a second approved institution could deadlock with its member joining this one.
  const isApproved =
    current.verifyState === 'approved' ||
    (await lockInstitution(tx, current.id)).verifyState === 'approved';
  if (isApproved) throw new ApiError('already_member');
  await leaveInstitution(tx, now, userId);
}

export async function acceptInvite(
  context: Context,
  viewer: Viewer,
  { token, title, displayName }: JoinRequest,
): Promise<Institution> {
  const now = context.clock.now();
  const { userId } = viewer;
  const institutionId = await context.db.transaction(async (tx) => {
    await lockApplicant(tx, userId);
    const { id } = await previewInvite(tx, now, token);
    await lockInstitution(tx, id);
    const [used] = await tx
      .delete(invites)
      .where(eq(invites.tokenHash, hashToken(token)))
      .returning();
    found(used, 'colleague_invite_gone');
    await dropOwnApplication(tx, now, userId);
    await tx
      .insert(members)
      .values({ userId, institutionId: id, title, isOwner: false, joinedAt: now.toISOString() });
    await updateUser(tx, userId, { role: 'employer' });
    await nameApplicant(tx, userId, displayName);
    return id;
  });
  return readInstitution(context, viewer, institutionId);
}
