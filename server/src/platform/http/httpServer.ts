import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';
import type { Express, Request, Response } from 'express';

/** Node's five minutes would cut off a 100 MB video on a slow mobile link. */
const UPLOAD_TIMEOUT_MS = 30 * 60 * 1000;

/**
 * Express swaps the prototype of each request and response, which slows every later use of them.
 * Here they are made with that prototype, so the swap changes nothing.
 */
export function createHttpServer(web: Express): Server {
  class WebRequest extends IncomingMessage {}
  class WebResponse<Incoming extends IncomingMessage> extends ServerResponse<Incoming> {}
  web.request = Object.setPrototypeOf(WebRequest.prototype, web.request) as Request;
  web.response = Object.setPrototypeOf(WebResponse.prototype, web.response) as Response;
  return createServer(
    { IncomingMessage: WebRequest, ServerResponse: WebResponse, requestTimeout: UPLOAD_TIMEOUT_MS },
    web,
  );
}
