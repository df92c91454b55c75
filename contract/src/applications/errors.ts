import type { Refusals } from '../route';

export const applicationsErrors = {} as const satisfies Refusals;
