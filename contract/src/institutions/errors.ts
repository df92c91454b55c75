import type { Refusals } from '../route';

export const institutionsErrors = {
  staff_cannot_hire: { status: 403, message: 'A staff account cannot belong to an institution' },
  colleague_invite_gone: {
    status: 404,
    message: 'This invite has expired or was already used. Ask for a new one',
  },
  credit_code_taken: {
    status: 409,
    message: 'This credit code belongs to a verified institution. Ask its owner for an invite',
  },
  under_review: { status: 409, message: 'An earlier submission is still under review' },
  already_reviewed: { status: 409, message: 'This submission has already been reviewed' },
  review_outdated: {
    status: 409,
    message: 'The applicant has changed the details. Read the new version first',
  },
  already_member: {
    status: 409,
    message: 'You already belong to an institution. Leave it before joining another',
  },
  too_many_colleague_invites: {
    status: 409,
    message: 'Over the limit of {{limit}} unused invites. Revoke one first',
  },
} as const satisfies Refusals;
