import type { Refusals } from '../route';

export const moderationErrors = {} as const satisfies Refusals;
