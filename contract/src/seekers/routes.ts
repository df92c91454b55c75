import type { Routes } from '../route';

export const seekersRoutes = {} as const satisfies Routes;
