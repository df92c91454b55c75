import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Institution, VerificationRequest } from '@art-jobs/contract/institutions/schemas';
import { foldText } from '@art-jobs/contract/typed';
import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { requireOwnUpload } from '../media/uploads';
import { findMember, lockApplicant, nameApplicant, type Member } from './membership';
import { credentialsOf, readInstitution, type StoredCredentials } from './read';
import { isApprovedInstitution, lockInstitution } from './standing';
import { institutions, members, submissions } from './tables';

function haveSameCredentials(a: StoredCredentials, b: StoredCredentials): boolean {
  return isDeepStrictEqual(credentialsOf(a), credentialsOf(b));
}

/** Says so early. The unique index has the last word, at approval. */
async function requireFreeCode(tx: Queryable, id: string, creditCode: string): Promise<void> {
  const holders = await tx.$count(
    institutions,
    and(isApprovedInstitution, eq(institutions.creditCode, creditCode), ne(institutions.id, id)),
  );
  if (holders > 0) throw new ApiError('credit_code_taken');
}

async function create(
  tx: Queryable,
  now: string,
  userId: string,
  request: VerificationRequest,
): Promise<string> {
  const id = randomUUID();
  const { city, disciplines, title } = request;
  const credentials = credentialsOf(request);
  await requireOwnUpload(tx, userId, request.licencePath, 'licencePath', 'image');
  await requireFreeCode(tx, id, request.creditCode);
  await tx.insert(institutions).values({
    id,
    ...credentials,
    foldedName: foldText(request.name),
    city,
    disciplines,
    verifyState: 'pending',
    createdAt: now,
  });
  await tx
    .insert(members)
    .values({ userId, institutionId: id, title, isOwner: true, joinedAt: now });
  await tx
    .insert(submissions)
    .values({ institutionId: id, version: 1, ...credentials, state: 'pending', submittedAt: now });
  return id;
}

async function resubmit(
  tx: Queryable,
  now: string,
  { userId, institutionId: id }: Member,
  request: VerificationRequest,
): Promise<string> {
  const institution = await lockInstitution(tx, id);
  if (!(await findMember(tx, userId))?.isOwner) throw new ApiError('owner_only');
  if (institution.suspendedAt) throw new ApiError('institution_suspended');
  const [row] = await tx.select().from(submissions).where(eq(submissions.institutionId, id));
  const latest = found(row);

  // Nobody reviews these, so they apply at once.
  const { city, disciplines, title } = request;
  await tx.update(institutions).set({ city, disciplines }).where(eq(institutions.id, id));
  await tx.update(members).set({ title }).where(eq(members.userId, userId));

  if (latest.state !== 'rejected' && haveSameCredentials(latest, request)) return id;
  const isCorrection = latest.state === 'pending';
  if (isCorrection && request.replaces !== latest.version) throw new ApiError('under_review');
  if (![latest.licencePath, institution.licencePath].includes(request.licencePath))
    await requireOwnUpload(tx, userId, request.licencePath, 'licencePath', 'image');
  await requireFreeCode(tx, id, request.creditCode);

  const credentials = credentialsOf(request);
  const isApproved = institution.verifyState === 'approved';
  const dropsTheChange = isApproved && haveSameCredentials(institution, request);
  await tx
    .update(submissions)
    .set({
      ...credentials,
      version: latest.version + 1,
      state: dropsTheChange ? 'approved' : 'pending',
      rejectReason: null,
      isCorrection,
      submittedAt: now,
    })
    .where(eq(submissions.institutionId, id));
  if (isApproved) return id;
  await tx
    .update(institutions)
    .set({
      ...credentials,
      foldedName: foldText(request.name),
      verifyState: 'pending',
      rejectReason: null,
      reviewedAt: null,
    })
    .where(eq(institutions.id, id));
  return id;
}

export async function submitInstitution(
  platform: Platform,
  viewer: Viewer,
  request: VerificationRequest,
): Promise<Institution> {
  const now = platform.clock.now().toISOString();
  const id = await platform.db.transaction(async (tx) => {
    await lockApplicant(tx, viewer.userId);
    await nameApplicant(tx, viewer.userId, request.displayName);
    const member = await findMember(tx, viewer.userId);
    return member ? resubmit(tx, now, member, request) : create(tx, now, viewer.userId, request);
  });
  return readInstitution(platform, viewer, id);
}
