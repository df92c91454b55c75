import type { Routes } from '../route';

export const jobsRoutes = {} as const satisfies Routes;
