import type { RouteTable } from './routeTable';

export type AdminParams = Record<never, never>;

export const adminRoutes: RouteTable<AdminParams> = {};
