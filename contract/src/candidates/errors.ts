import type { Refusals } from '../route';

export const candidatesErrors = {} as const satisfies Refusals;
