import type { Refusals } from '../route';

export const supportErrors = {} as const satisfies Refusals;
