import type { Refusals } from '../route';

export const learningErrors = {} as const satisfies Refusals;
