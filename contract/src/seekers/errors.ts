import type { Refusals } from '../route';

export const seekersErrors = {} as const satisfies Refusals;
