import type { Context, Feature } from '../../platform/feature';
import { acceptUpload } from './accept';
import { requireOpenFile } from './access';
import { sweepMedia } from './removal';
import { sendFile } from './serve';
import { clearWorkFolders } from './workFolder';

export function createMediaFeature(context: Context): Feature {
  return {
    handlers: {
      'POST /media': ({ viewer, request }) => acceptUpload(context, viewer, request),
      'GET /media/*path': async ({ viewer, params, query, request, response }) => {
        const file = await requireOpenFile(context, viewer, params.path, query);
        await sendFile(context.storage, file, request, response);
      },
    },
    tasks: [
      {
        name: 'clear-unattached-uploads',
        everyMs: 60 * 60 * 1000,
        async run() {
          await sweepMedia(context);
          await clearWorkFolders(context.config, context.clock.now());
        },
      },
    ],
  };
}
