import type { Refusals } from '../route';

export const consultantsErrors = {
  request_claimed: { status: 409, message: 'Another consultant has claimed this request' },
  request_finished: { status: 409, message: 'This request is already done or cancelled' },
  too_many_consultant_requests: {
    status: 409,
    message: 'Over the limit of {{limit}} unfinished requests. Cancel one first',
  },
} as const satisfies Refusals;
