import type { Routes } from '../route';

export const supportRoutes = {} as const satisfies Routes;
