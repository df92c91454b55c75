import { accountsErrors } from './accounts/errors';
import { applicationsErrors } from './applications/errors';
import { candidatesErrors } from './candidates/errors';
import { chatErrors } from './chat/errors';
import { consultantsErrors } from './consultants/errors';
import { institutionsErrors } from './institutions/errors';
import { jobsErrors } from './jobs/errors';
import { learningErrors } from './learning/errors';
import { mediaErrors } from './media/errors';
import { moderationErrors } from './moderation/errors';
import { seekersErrors } from './seekers/errors';
import { supportErrors } from './support/errors';
import type { Problems } from './problems';
import type { Refusals } from './route';
import type { TemplateValues } from './template';

export const commonErrors = {
  invalid: { status: 400, message: '{{detail}}' },
  malformed_request: { status: 400, message: 'The request cannot be read: {{detail}}' },
  unauthenticated: { status: 401, message: 'Sign in to continue' },
  forbidden: { status: 403, message: 'You do not have access to this' },
  seeker_profile_required: { status: 403, message: 'Complete your seeker profile first' },
  institution_required: { status: 403, message: 'Submit your institution for verification first' },
  not_verified: { status: 403, message: 'Your institution must be verified first' },
  institution_suspended: { status: 403, message: 'Your institution is suspended' },
  owner_only: { status: 403, message: 'Only the owner of the institution can do this' },
  not_found: { status: 404, message: 'Not found' },
  profile_unavailable: { status: 404, message: 'Profile unavailable' },
  payload_too_large: { status: 413, message: 'The request is over the limit of 100 KB' },
  rate_limited: {
    status: 429,
    message: 'Over the limit of {{limit}} requests in {{seconds}} s. Try again in {{wait}} s',
  },
  internal: { status: 500, message: 'Something went wrong on our side. Try again' },
  unavailable: { status: 503, message: 'The service is briefly unavailable. Try again' },
} as const satisfies Refusals;

export const errors = {
  ...commonErrors,
  ...accountsErrors,
  ...applicationsErrors,
  ...candidatesErrors,
  ...chatErrors,
  ...consultantsErrors,
  ...institutionsErrors,
  ...jobsErrors,
  ...learningErrors,
  ...mediaErrors,
  ...moderationErrors,
  ...seekersErrors,
  ...supportErrors,
};

export type ErrorCode = keyof typeof errors;

export interface ErrorDetails {
  code: ErrorCode;
  /** English. Clients translate by `code` and `values`. */
  message: string;
  values?: TemplateValues;
  /** Each wrong field's English message. */
  fields?: Record<string, string>;
  /** The same fields, for clients that translate. */
  problems?: Problems;
}

export interface ErrorBody {
  error: ErrorDetails;
}
