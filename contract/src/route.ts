import type { z } from 'zod';

/** Who may call a route. Services then check the caller's right to the record itself. */
export const accessRules = {
  anyone: 'Anyone; a token is ignored',
  optional: 'Anyone; a token, if sent, must be valid and may change the answer',
  user: 'Any signed-in user',
  seeker: 'A user with a seeker profile',
  member: 'A member of an institution, verified or not',
  verified: 'A member of an approved, unsuspended institution',
  owner: 'The owner of an institution',
  consultant: 'A consultant',
  admin: 'An admin',
} as const;
export type Access = keyof typeof accessRules;

export interface Route {
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one the route answers 204. */
  result?: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** The handler reads a multipart request itself; this describes its parts. */
  multipart?: z.ZodObject;
  /** The handler writes the response itself, with this media type. */
  produces?: string;
}

/** Keyed like `GET /jobs/:id`. A parameter named `id` or `…Id` must be a UUID; `*name` takes the rest of the path. */
export type Routes = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

export interface Refusal {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 416 | 429 | 500 | 503;
  /** English, with `{{name}}` slots. */
  message: string;
}

export type Refusals = Record<string, Refusal>;
