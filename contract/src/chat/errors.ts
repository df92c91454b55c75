import type { Refusals } from '../route';

export const chatErrors = {} as const satisfies Refusals;
