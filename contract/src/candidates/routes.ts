import type { Routes } from '../route';

export const candidatesRoutes = {} as const satisfies Routes;
