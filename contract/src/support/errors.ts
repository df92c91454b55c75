import type { Refusals } from '../route';

export const supportErrors = {
  ticket_closed: { status: 409, message: 'The user has closed this ticket' },
  too_many_tickets: {
    status: 429,
    message: 'Over the limit of {{limit}} tickets a day. Try again tomorrow',
  },
} as const satisfies Refusals;
