import type { Routes } from '../route';

export const applicationsRoutes = {} as const satisfies Routes;
