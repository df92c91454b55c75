import type { Routes } from '../route';

export const institutionsRoutes = {} as const satisfies Routes;
