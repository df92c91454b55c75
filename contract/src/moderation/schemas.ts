import { z } from 'zod';
import { email } from '../accounts/fields';
import { displayName, id, linkToken, paragraphs, searchQuery, timestamp } from '../fields';
import { limits } from '../limits';
import { pageQuery } from '../paging';
import { addProblem } from '../validate';
import { messageTypes, reportTargets, roles } from '../vocabulary';
import { reportActions, reportCategories, reportStates, staffActions } from './vocabulary';

export const newReport = z
  .object({
    targetType: z.enum(reportTargets),
    targetId: id,
    category: z.enum(reportCategories).default('other'),
    reason: paragraphs(limits.message, { allowEmpty: true }).default(''),
  })
  .superRefine(({ category, reason }, context) => {
    if (category === 'other' && !reason) addProblem(context, { code: 'required' }, 'reason');
  });
export type NewReport = z.output<typeof newReport>;

/** Copied when the report is made, so that an edit or a recall cannot remove it. */
const evidence = z.object({
  job: z
    .object({ title: z.string(), description: z.string(), requirements: z.string() })
    .optional(),
  messages: z
    .array(
      z.object({
        byReporter: z.boolean(),
        type: z.enum(messageTypes),
        body: z.string(),
        sentAt: timestamp,
      }),
    )
    .optional(),
});
export type Evidence = z.infer<typeof evidence>;

const party = z.object({ id, name: z.string() });

export const report = z.object({
  id,
  targetType: z.enum(reportTargets),
  targetId: id,
  category: z.enum(reportCategories),
  reason: z.string(),
  evidence,
  reporter: party,
  /** The person reported; for a job, its poster. */
  user: party.nullable(),
  institution: party.nullable(),
  state: z.enum(reportStates),
  action: z.enum(reportActions).nullable(),
  createdAt: timestamp,
});
export type Report = z.infer<typeof report>;

export const reportQueueQuery = pageQuery.extend({ state: z.enum(reportStates).default('open') });
export const reportDecision = z.object({ action: z.enum(reportActions) });

export const managedUser = z.object({
  id,
  role: z.enum(roles),
  displayName: z.string(),
  /** A consultant's only. */
  email: z.string().nullable(),
  suspended: z.boolean(),
  createdAt: timestamp,
});
export type ManagedUser = z.infer<typeof managedUser>;

export const userQuery = pageQuery.extend({
  group: z.enum(['consultants', 'suspended']).default('consultants'),
  q: searchQuery.default('').meta({ description: 'A whole email or phone number, in any group' }),
});
export type UserQuery = z.output<typeof userQuery>;

export const newConsultant = z.object({ email, displayName });
export const suspension = z.object({ suspended: z.boolean() });

/** The token of a one-time link, `/reset/<token>`, at which the user sets a password. */
export const passwordLink = z.object({ user: managedUser, token: linkToken });
export type PasswordLink = z.infer<typeof passwordLink>;

export const staffLogEntry = z.object({
  id,
  action: z.enum(staffActions),
  /** Null once the staff account is deleted. */
  actorName: z.string().nullable(),
  subject: z.string().nullable(),
  createdAt: timestamp,
});
export type StaffLogEntry = z.infer<typeof staffLogEntry>;

export const waitingCounts = z.object({
  institutions: z.int(),
  reports: z.int(),
  tickets: z.int(),
});
export type WaitingCounts = z.infer<typeof waitingCounts>;
