import type { Parsed, RouteKey, RouteOf, RouteOutput, RouteParams } from '@art-jobs/contract/api';
import type { Request, Response, Router } from 'express';
import type { ViewerByAccess } from './http/viewer';
import type { Platform } from './platform';
import type { Realtime } from './realtime/realtime';
import type { Task } from './tasks';

/** What every service function takes first. */
export interface Context extends Platform {
  realtime: Realtime;
}

/** A request whose access rule has passed and whose parts are parsed. */
export interface Call<Key extends RouteKey> {
  params: RouteParams<Key>;
  query: Parsed<Key, 'query'>;
  body: Parsed<Key, 'body'>;
  viewer: ViewerByAccess[RouteOf<Key>['access']];
  request: Request;
  response: Response;
}

export type Handlers = {
  [Key in RouteKey]?: (call: Call<Key>) => RouteOutput<Key> | Promise<RouteOutput<Key>>;
};

export interface Feature {
  handlers: Handlers;
  /** Paths outside `/api`. */
  pages?: Router;
  tasks?: Task[];
  /** Finishes work in flight, before the database closes. */
  close?(): Promise<void>;
}
