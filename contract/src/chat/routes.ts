import type { Routes } from '../route';

export const chatRoutes = {} as const satisfies Routes;
