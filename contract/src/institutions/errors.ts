import type { Refusals } from '../route';

export const institutionsErrors = {} as const satisfies Refusals;
