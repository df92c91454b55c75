import type { Routes } from '../route';

export const mediaRoutes = {} as const satisfies Routes;
