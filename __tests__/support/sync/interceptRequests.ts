const realFetch = globalThis.fetch;

/** `send` passes the request to the server. */
type RequestHandler = (send: () => Promise<Response>, request: Request) => Promise<Response>;

/**
 * Routes the app's requests for `route`, such as "POST /sync", through `handler` until
 * `jest.restoreAllMocks` or the next call. Returns the intercepted requests.
 */
export function interceptRequests(
  route: string,
  handler: RequestHandler = (send) => send(),
  { skipCount = 0, maxCount = Infinity } = {},
): Request[] {
  const requests: Request[] = [];
  let matchCount = 0;
  jest.spyOn(globalThis, 'fetch').mockImplementation((input, init) => {
    const isMatch =
      input instanceof Request && `${input.method} ${new URL(input.url).pathname}` === route;
    if (!isMatch || matchCount++ < skipCount || requests.length >= maxCount)
      return realFetch(input, init);
    requests.push(input);
    return handler(() => realFetch(input.clone()), input);
  });
  return requests;
}

/** Gives every estimate request this response, without a server. Returns the requests. */
export function respondToEstimate(body: unknown, status = 200): Request[] {
  return interceptRequests('POST /estimate', async () => Response.json(body, { status }));
}

/** The server handles the request, and the connection breaks before the response arrives. */
export const dropResponse: RequestHandler = async (send) => {
  await (await send()).text();
  throw new TypeError('Network request failed');
};

/** Runs `action` after the server has answered the next `route` request, before the app sees it. */
export function runBeforeResponse(route: string, action: () => Promise<unknown>): void {
  interceptRequests(
    route,
    async (send) => {
      const response = await send();
      await action();
      return response;
    },
    { maxCount: 1 },
  );
}
