import type { Routes } from '../route';
import { mediaCredentials, uploadedMedia, uploadParts } from './schemas';

export const mediaRoutes = {
  'POST /media': {
    summary: 'Upload an image or a video; it is removed after a day unless attached to something',
    access: 'user',
    multipart: uploadParts,
    result: uploadedMedia,
    creates: true,
  },
  'GET /media/*path': {
    summary: 'A file or its thumbnail, by token or by a URL from the API; serves byte ranges',
    access: 'optional',
    query: mediaCredentials,
    produces: 'application/octet-stream',
  },
} as const satisfies Routes;
