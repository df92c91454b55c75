import type { Refusals } from '../route';

export const jobsErrors = {} as const satisfies Refusals;
