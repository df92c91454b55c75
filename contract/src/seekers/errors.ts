import type { Refusals } from '../route';

export const seekersErrors = {
  too_many_works: { status: 409, message: 'A portfolio holds at most {{limit}} works' },
  too_many_experiences: {
    status: 409,
    message: 'A portfolio holds at most {{limit}} education and work entries',
  },
  too_many_blocks: { status: 409, message: 'You can block at most {{limit}} employers' },
} as const satisfies Refusals;
