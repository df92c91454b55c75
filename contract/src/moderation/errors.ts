import type { Refusals } from '../route';

export const moderationErrors = {
  admin_protected: {
    status: 403,
    message: "An admin's account is managed on the server's console only",
  },
  consultant_email_taken: {
    status: 409,
    message: '{{email}} already has an account. A consultant needs an unused email',
  },
  report_own: { status: 409, message: 'You cannot report yourself or your own institution' },
  already_reported: { status: 409, message: 'You have reported this, and we are looking into it' },
  report_resolved: { status: 409, message: 'This report has already been handled' },
  too_many_reports: {
    status: 429,
    message: 'Over the limit of {{limit}} reports a day. Try again tomorrow',
  },
} as const satisfies Refusals;
