import type { Refusals } from '../route';

export const jobsErrors = {
  job_taken_down: { status: 403, message: 'This job was taken down and cannot be reopened' },
  job_unavailable: { status: 404, message: 'This job is not available' },
  job_closed: { status: 409, message: 'No longer hiring' },
  job_state_move: {
    status: 409,
    message: 'A draft can only be published, and a published job only closed or reopened',
  },
  too_many_open_jobs: {
    status: 409,
    message: 'An institution can have {{limit}} open jobs. Close one first',
  },
} as const satisfies Refusals;
