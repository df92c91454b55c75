import { z } from 'zod';
import {
  city,
  discipline,
  id,
  line,
  paragraphs,
  salary,
  searchQuery,
  timestamp,
  wholeNumber,
  withSalaryRule,
} from '../fields';
import { institutionSummary } from '../institutions/summary';
import { limits } from '../limits';
import { pageQuery } from '../paging';
import { applicationStates, jobStates, jobTypes } from '../vocabulary';
import { activityLevels } from './activity';
import type { Match } from './match';
import { jobTabs } from './states';

const jobType = z.enum(jobTypes);
const jobState = z.enum(jobStates);

export const job = z.object({
  id,
  institutionId: id,
  postedBy: id,
  title: z.string(),
  discipline,
  type: jobType,
  city: z.string(),
  salaryMin: z.int(),
  salaryMax: z.int(),
  description: z.string(),
  requirements: z.string(),
  headcount: z.int(),
  /** Empty when not given, as is `payNote`. */
  address: z.string(),
  payNote: z.string(),
  /** A job that was deleted or taken down reads as closed. */
  state: jobState,
  createdAt: timestamp,
  updatedAt: timestamp,
  publishedAt: timestamp.nullable(),
});
export type Job = z.infer<typeof job>;

export const match: z.ZodType<Match> = z.object({
  score: z.int(),
  discipline: z.int(),
  city: z.int(),
  salary: z.int(),
  fresh: z.int(),
});

/** The member who answers "Chat now". */
export const recruiter = z.object({
  displayName: z.string(),
  title: z.string(),
  lastActive: z.enum(activityLevels),
  /** The percentage of seekers who got an answer. Null, like the next, until there are enough chats. */
  replyRate: z.int().nullable(),
  /** The usual wait for the first answer. */
  replyMinutes: z.int().nullable(),
});
export type Recruiter = z.infer<typeof recruiter>;

/** A job as one viewer sees it. Lists and Job Detail share it, so the detail draws at once. */
export const jobCard = job.extend({
  institution: institutionSummary,
  /** The badge: approved, not suspended, and still with members. */
  verified: z.boolean(),
  /** Null for a signed-out viewer, and once nobody is left to answer. */
  recruiter: recruiter.nullable(),
  /** Null for a viewer without a seeker profile. */
  match: match.nullable(),
  application: z.object({ id, state: z.enum(applicationStates) }).nullable(),
  saved: z.boolean(),
  /** The viewer blocks this institution, and must unblock it to apply or chat. */
  blocked: z.boolean(),
  /** The viewer works at this institution, and so cannot apply or chat. */
  own: z.boolean(),
});
export type JobCard = z.infer<typeof jobCard>;

export const jobDetail = jobCard.extend({ institutionOpenJobs: z.int() });
export type JobDetail = z.infer<typeof jobDetail>;

/** What a chat or a request shows of a job. */
export const jobSummary = job
  .pick({
    id: true,
    institutionId: true,
    title: true,
    discipline: true,
    type: true,
    city: true,
    salaryMin: true,
    salaryMax: true,
    state: true,
  })
  .extend({ institutionName: z.string() });
export type JobSummary = z.infer<typeof jobSummary>;

/** By state, so `sent` is the new ones. Seekers whom the institution may not see are not counted. */
export const applicantCounts = z.record(z.enum(applicationStates), z.int());
export type ApplicantCounts = z.infer<typeof applicantCounts>;

/** A job as its institution sees it. */
export const managedJob = job.extend({
  applicants: applicantCounts,
  /** Closed by a moderator; it cannot be reopened. */
  takenDown: z.boolean(),
});
export type ManagedJob = z.infer<typeof managedJob>;

export const jobTotals = z.object({
  draft: z.int(),
  open: z.int(),
  closed: z.int(),
  newApplications: z.int(),
});
export type JobTotals = z.infer<typeof jobTotals>;

/** Each field's own rule. `jobForm` adds the rule between the two figures. */
const jobFields = z.object({
  title: line(limits.jobTitle),
  discipline,
  type: jobType,
  city,
  salaryMin: salary,
  salaryMax: salary,
  description: paragraphs(limits.longText, { allowEmpty: true }),
  requirements: paragraphs(limits.longText, { allowEmpty: true }),
  headcount: wholeNumber(1, limits.headcount),
  address: line(limits.shortText, { allowEmpty: true }),
  payNote: line(limits.shortText, { allowEmpty: true }),
});

export const jobForm = withSalaryRule(jobFields, 'job');
export type JobForm = z.output<typeof jobForm>;

export const newJob = withSalaryRule(
  jobFields.extend({
    description: jobFields.shape.description.default(''),
    requirements: jobFields.shape.requirements.default(''),
    headcount: jobFields.shape.headcount.default(1),
    address: jobFields.shape.address.default(''),
    payNote: jobFields.shape.payNote.default(''),
    state: jobState.exclude(['closed']).default('draft'),
    /** Sending the same one again, as after a lost reply, updates that job instead of adding one. */
    clientId: id.optional(),
  }),
  'job',
);
export type NewJob = z.output<typeof newJob>;

export const jobChange = jobFields.extend({ state: jobState }).partial();
export type JobChange = z.output<typeof jobChange>;

export const jobFilters = z.object({
  q: searchQuery.optional(),
  discipline: discipline.optional(),
  city: city.optional(),
  type: jobType.optional(),
  /** Keeps the jobs whose max reaches this figure. */
  salaryMin: salary.pipe(z.number().min(0).max(limits.salary.max)).optional(),
});
export type JobFilters = z.output<typeof jobFilters>;

export const feedQuery = pageQuery.extend({
  tab: z.enum(jobTabs).optional(),
  ...jobFilters.shape,
});
export type FeedQuery = z.output<typeof feedQuery>;

export const managedJobsQuery = pageQuery.extend({ state: jobState.optional() });
export type ManagedJobsQuery = z.output<typeof managedJobsQuery>;

export const payQuery = z.object({ discipline, type: jobType, city });
export type PayQuery = z.output<typeof payQuery>;

/** What open jobs of one kind pay. Each institution counts once, by the median of its midpoints. */
export const payStanding = z.object({
  /** `country` when the city has too few institutions. */
  scope: z.enum(['city', 'country']),
  institutions: z.int(),
  lowerQuartile: z.int(),
  median: z.int(),
  upperQuartile: z.int(),
  /** Bars of one round width, from ≤ pay < to. The outer two also hold whatever lies beyond them. */
  bars: z.array(z.object({ from: z.int(), to: z.int(), institutions: z.int() })),
});
export type PayStanding = z.infer<typeof payStanding>;
