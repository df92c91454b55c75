import { z } from 'zod';
import type { Routes } from './route';
import { roles } from './vocabulary';

export const serverConfig = z.object({
  phoneSignIn: z.boolean(),
  /** The address for links that people share. Null means the address the app itself uses. */
  publicUrl: z.string().nullable(),
  timeZone: z.string(),
  demo: z
    .object({
      code: z.string(),
      password: z.string(),
      accounts: z.array(
        z.object({ email: z.string(), role: z.enum(roles), displayName: z.string() }),
      ),
    })
    .nullable(),
});
export type ServerConfig = z.infer<typeof serverConfig>;

export const systemRoutes = {
  'GET /health': {
    summary: 'Answers 200 while the database answers, otherwise 503',
    access: 'anyone',
    result: z.object({ status: z.literal('ok') }),
  },
  'GET /config': { summary: 'What this server offers', access: 'anyone', result: serverConfig },
  'GET /openapi.json': {
    summary: 'This document',
    access: 'anyone',
    result: z.record(z.string(), z.unknown()),
  },
} as const satisfies Routes;
