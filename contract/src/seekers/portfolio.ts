import { z } from 'zod';
import { id, timestamp } from '../fields';
import { mediaKind } from '../media/schemas';
import { seekerCard } from './profile';
import { experienceKinds } from './rules';

export const workItem = z.object({
  id,
  seekerId: id,
  kind: mediaKind,
  mediaPath: z.string(),
  thumbPath: z.string(),
  mediaUrl: z.string(),
  thumbUrl: z.string(),
  width: z.int(),
  height: z.int(),
  caption: z.string(),
  order: z.int(),
});
export type WorkItem = z.infer<typeof workItem>;

export const experience = z.object({
  id,
  seekerId: id,
  kind: z.enum(experienceKinds),
  org: z.string(),
  title: z.string(),
  start: z.iso.date(),
  end: z.iso.date().nullable(),
});
export type Experience = z.infer<typeof experience>;

export const portfolio = seekerCard.extend({
  bio: z.string(),
  experiences: z.array(experience),
  works: z.array(workItem),
});
export type Portfolio = z.infer<typeof portfolio>;

/** Null unless she has chosen "Anyone with the link". */
export const shareLink = z.object({ shareToken: z.string().nullable() });

export const ownPortfolio = portfolio.extend(shareLink.shape);
export type OwnPortfolio = z.infer<typeof ownPortfolio>;

/** For anyone with the link, so it says nothing of her pay or whether she is looking. */
export const sharedPortfolio = portfolio.omit({
  salaryMin: true,
  salaryMax: true,
  status: true,
  updatedAt: true,
});
export type SharedPortfolio = z.infer<typeof sharedPortfolio>;

export const candidateProfile = portfolio.extend({
  /** The caller's colleagues who already have a chat with her. */
  colleagues: z.array(z.object({ userId: id, displayName: z.string() })),
});
export type CandidateProfile = z.infer<typeof candidateProfile>;

export const block = z.object({
  /** The institution's id, or that of a block by name or code while no such employer has joined. */
  id,
  name: z.string(),
  /** Null until the employer has joined. */
  city: z.string().nullable(),
  createdAt: timestamp,
});
export type Block = z.infer<typeof block>;
