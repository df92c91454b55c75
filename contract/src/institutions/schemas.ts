import { z } from 'zod';
import {
  city,
  creditCode,
  discipline,
  displayName,
  id,
  line,
  linkToken,
  mediaPath,
  paragraphs,
  searchQuery,
  timestamp,
} from '../fields';
import { limits } from '../limits';
import { pageQuery } from '../paging';
import { addProblem } from '../validate';
import { verifyStates } from '../vocabulary';
import { institutionSummary } from './summary';

/** What a reviewer vouches for. */
const credentials = z.object({
  name: z.string(),
  creditCode: z.string(),
  checkDigitValid: z.boolean(),
  licencePath: z.string(),
  licenceUrl: z.string(),
});
export type Credentials = z.infer<typeof credentials>;

/** As its members see it. Once approved, the top-level credentials are the approved ones. */
export const institution = institutionSummary.extend({
  ...credentials.shape,
  rejectReason: z.string().nullable(),
  reviewedAt: timestamp.nullable(),
  suspended: z.boolean(),
  /** The latest credentials sent for review, and what became of them. */
  submission: credentials.extend({
    version: z.int(),
    state: z.enum(verifyStates),
    rejectReason: z.string().nullable(),
    submittedAt: timestamp,
  }),
});
export type Institution = z.infer<typeof institution>;

export const institutionUnderReview = institution.extend({
  owner: z.object({ userId: id, displayName: z.string(), title: z.string() }),
  /** Another institution that holds the submitted code, or was suspended while it did. */
  codeHolder: z.object({ name: z.string(), suspended: z.boolean() }).nullable(),
});
export type InstitutionUnderReview = z.infer<typeof institutionUnderReview>;

const version = z.int().min(1).max(1_000_000);
const title = line(limits.name);

export const verificationRequest = z.object({
  name: line(limits.name),
  creditCode,
  city,
  disciplines: z
    .array(discipline)
    .min(1)
    .transform((chosen) => [...new Set(chosen)]),
  licencePath: mediaPath,
  title,
  displayName: displayName.optional(),
  replaces: version.optional().meta({ description: 'The pending version that this corrects' }),
});
export type VerificationRequest = z.output<typeof verificationRequest>;

export const review = z
  .object({
    verifyState: z.enum(['approved', 'rejected']),
    rejectReason: paragraphs(limits.shortText, { allowEmpty: true }).nullish(),
    version: version.optional().meta({ description: 'The `submission.version` that was read' }),
  })
  .superRefine(({ verifyState, rejectReason }, context) => {
    if (verifyState === 'rejected' && !rejectReason)
      addProblem(context, { code: 'required' }, 'rejectReason');
  });
export type Review = z.output<typeof review>;

export const institutionSearch = pageQuery.extend({ q: searchQuery.default('') });
export const reviewQueueQuery = institutionSearch.extend({
  state: z.enum([...verifyStates, 'suspended']).default('pending'),
});
export type ReviewQueueQuery = z.output<typeof reviewQueueQuery>;

export const colleague = z.object({
  userId: id,
  displayName: z.string(),
  title: z.string(),
  isOwner: z.boolean(),
  joinedAt: timestamp,
});
export type Colleague = z.infer<typeof colleague>;

export const colleagueInvite = z.object({ id, createdAt: timestamp, expiresAt: timestamp });
export type ColleagueInvite = z.infer<typeof colleagueInvite>;

/** Only a hash is stored, so the token is shown this once. */
export const issuedInvite = colleagueInvite.extend({ token: linkToken });
export type IssuedInvite = z.infer<typeof issuedInvite>;

export const inviteLookup = z.object({ token: linkToken });
export const joinRequest = inviteLookup.extend({ title, displayName: displayName.optional() });
export type JoinRequest = z.output<typeof joinRequest>;
