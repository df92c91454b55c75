export interface Reply {
  status: number;
  data: unknown;
}

/** The reply to a request that the web page sent before the app had loaded. A phone has none. */
export async function takeHeadStart(
  _url: string,
  _authorization: unknown,
): Promise<Reply | undefined> {
  return undefined;
}

/** That reply, if it has arrived already. It stays there to be taken. */
export function peekAtHeadStart(_url: string, _authorization: unknown): Reply | undefined {
  return undefined;
}
