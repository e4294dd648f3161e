import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the slowest route, the estimate at 25 s. */
const SHUTDOWN_TIMEOUT_MS = 28_000;
/** Longer than the usual 60 s of a load balancer, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(port), 'listening');

  async function close(): Promise<void> {
    // server.close() leaves a keep-alive connection open if it is busy at that moment.
    const pollTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CONNECTION_POLL_INTERVAL_MS,
    );
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(pollTimer);
    clearTimeout(timeoutTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
