import type { Routes } from '../route';

export const moderationRoutes = {} as const satisfies Routes;
