import type { Refusals } from '../route';

export const consultantsErrors = {} as const satisfies Refusals;
