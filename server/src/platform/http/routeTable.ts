import { routes, type RouteKey } from '@art-jobs/contract/api';
import { id } from '@art-jobs/contract/fields';
import type { Route } from '@art-jobs/contract/route';
import { z } from 'zod';

export interface RouteEntry extends Route {
  key: RouteKey;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params: z.ZodObject;
  status: number;
}

const plainParam = z
  .string()
  .max(200)
  .regex(/^[\w./-]+$/);

function entryOf(key: RouteKey): RouteEntry {
  const route: Route = routes[key];
  const [method = '', path = ''] = key.split(' ');
  const params = [...path.matchAll(/[:*](\w+)/g)].map(([, name = '']) => [
    name,
    /^id$|Id$/.test(name) ? id : plainParam,
  ]);
  const hasContent = route.result !== undefined || route.produces !== undefined;
  return {
    ...route,
    key,
    method: method.toLowerCase() as RouteEntry['method'],
    path,
    params: z.object(Object.fromEntries(params)),
    status: route.creates ? 201 : hasContent ? 200 : 204,
  };
}

const paramCount = (entry: RouteEntry): number => Object.keys(entry.params.shape).length;

/** Fixed paths come first, so that `/jobs/saved` wins over `/jobs/:id`. */
export const routeTable: RouteEntry[] = (Object.keys(routes) as RouteKey[])
  .map(entryOf)
  .sort((a, b) => paramCount(a) - paramCount(b));
