import type { Refusals } from '../route';

export const mediaErrors = {} as const satisfies Refusals;
