import type { z } from 'zod';
import { accountsRoutes } from './accounts/routes';
import { applicationsRoutes } from './applications/routes';
import { candidatesRoutes } from './candidates/routes';
import { chatRoutes } from './chat/routes';
import { consultantsRoutes } from './consultants/routes';
import { institutionsRoutes } from './institutions/routes';
import { jobsRoutes } from './jobs/routes';
import { learningRoutes } from './learning/routes';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import { seekersRoutes } from './seekers/routes';
import { supportRoutes } from './support/routes';
import { systemRoutes } from './system';

export const routes = {
  ...systemRoutes,
  ...accountsRoutes,
  ...applicationsRoutes,
  ...candidatesRoutes,
  ...chatRoutes,
  ...consultantsRoutes,
  ...institutionsRoutes,
  ...jobsRoutes,
  ...learningRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...seekersRoutes,
  ...supportRoutes,
};

export type RouteKey = keyof typeof routes;
export type RouteOf<Key extends RouteKey> = (typeof routes)[Key];

type ParamNames<Path> = Path extends `${infer Head}/${infer Rest}`
  ? ParamNames<Head> | ParamNames<Rest>
  : Path extends `${':' | '*'}${infer Name}`
    ? Name
    : never;

export type RouteParams<Key extends RouteKey> = Record<ParamNames<Key>, string>;

type Part<Name extends string, Value> =
  Record<never, never> extends Value ? Partial<Record<Name, Value>> : Record<Name, Value>;

type SentPart<Key extends RouteKey, Name extends 'query' | 'body'> =
  RouteOf<Key> extends Record<Name, infer Schema> ? Part<Name, z.input<Schema>> : unknown;

/** What a client sends. */
export type RouteInput<Key extends RouteKey> = Part<'params', RouteParams<Key>> &
  SentPart<Key, 'query'> &
  SentPart<Key, 'body'>;

/** A part of the route after parsing. */
export type Parsed<Key extends RouteKey, Name extends 'query' | 'body' | 'result'> =
  RouteOf<Key> extends Record<Name, infer Schema> ? z.output<Schema> : void;

export type RouteOutput<Key extends RouteKey> = Parsed<Key, 'result'>;
