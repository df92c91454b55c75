import type { Context, Feature } from '../../platform/feature';
import { listDailyItems, listItems, markRead, readItem } from './items';
import { deleteItem, publishItem, replaceItem } from './publishing';

export function createLearningFeature(context: Context): Feature {
  return {
    handlers: {
      'GET /learning': ({ viewer, query }) => listDailyItems(context, viewer, query),
      'GET /learning/:id': ({ viewer, params }) => readItem(context, viewer, params.id),
      'PUT /learning/:id/read': ({ viewer, params }) => markRead(context, viewer, params.id),
      'GET /admin/learning': ({ viewer, query }) => listItems(context, viewer, query),
      'POST /admin/learning': ({ viewer, body }) => publishItem(context, viewer, body),
      'PUT /admin/learning/:id': ({ viewer, params, body }) =>
        replaceItem(context, viewer, params.id, body),
      'DELETE /admin/learning/:id': ({ viewer, params }) => deleteItem(context, viewer, params.id),
    },
  };
}
