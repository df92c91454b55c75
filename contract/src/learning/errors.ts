import type { Refusals } from '../route';

export const learningErrors = {
  learning_date_taken: {
    status: 409,
    message: '{{date}} already has an item. Choose another date',
  },
} as const satisfies Refusals;
