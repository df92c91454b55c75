import type { Routes } from '../route';
import { candidateList, candidateQuery } from './schemas';

export const candidatesRoutes = {
  'GET /candidates/today': {
    summary: "The institution's candidates of the day, best match first; filters narrow that list",
    access: 'verified',
    query: candidateQuery,
    result: candidateList,
  },
} as const satisfies Routes;
