import type { Refusals } from '../route';

export const applicationsErrors = {
  apply_own_institution: { status: 403, message: 'You cannot apply to your own institution' },
  application_move_forbidden: {
    status: 403,
    message: 'Only the seeker withdraws an application, and only the employer decides on it',
  },
  already_applied: { status: 409, message: 'Already applied' },
  apply_blocked: { status: 409, message: 'You block this institution. Unblock it to apply' },
  application_moved_on: {
    status: 409,
    message: 'This application is already past that step, and only moves forward',
  },
} as const satisfies Refusals;
