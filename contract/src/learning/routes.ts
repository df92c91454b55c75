import type { Routes } from '../route';

export const learningRoutes = {} as const satisfies Routes;
