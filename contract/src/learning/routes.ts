import { pageOf, pageQuery } from '../paging';
import type { Routes } from '../route';
import { learningItem, learningItemInput } from './schemas';

export const learningRoutes = {
  'GET /learning': {
    summary: "Today's item or, when there is none, those of the last 7 days",
    access: 'user',
    query: pageQuery,
    result: pageOf(learningItem),
  },
  'GET /learning/:id': {
    summary: 'One item; a scheduled one is for admins only',
    access: 'user',
    result: learningItem,
  },
  'PUT /learning/:id/read': { summary: 'Mark an item as read', access: 'user' },
  'GET /admin/learning': {
    summary: 'Every item, latest date first',
    access: 'admin',
    query: pageQuery,
    result: pageOf(learningItem),
  },
  'POST /admin/learning': {
    summary: 'Publish or schedule an item',
    access: 'admin',
    body: learningItemInput,
    result: learningItem,
    creates: true,
  },
  'PUT /admin/learning/:id': {
    summary: 'Replace an item',
    access: 'admin',
    body: learningItemInput,
    result: learningItem,
  },
  'DELETE /admin/learning/:id': { summary: 'Delete an item', access: 'admin' },
} as const satisfies Routes;
