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
