import type { Routes } from '../route';

export const consultantsRoutes = {} as const satisfies Routes;
