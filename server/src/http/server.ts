import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the slowest route, the estimate at 25 s. */
const SHUTDOWN_TIMEOUT_MS = 28_000;
/** Longer than the usual 60 s of a load balancer, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<HttpServer> {
  const pendingResponses = new Set<ServerResponse>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    pendingResponses.add(response);
    response.once('close', () => {
      pendingResponses.delete(response);
      closeConnectionsIfDrained();
    });
    if (!server.listening) {
      response.setHeader('Connection', 'close');
    }
    listener(request, response);
  });

  /** server.close() alone waits for connections that were busy, or have never sent a request. */
  function closeConnectionsIfDrained(): void {
    if (!server.listening && pendingResponses.size === 0) {
      server.closeAllConnections();
    }
  }

  async function close(): Promise<void> {
    const closeEvent = once(server.close(), 'close');
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    closeConnectionsIfDrained();
    await closeEvent;
    clearTimeout(timeoutTimer);
  }

  await once(server.listen(port), 'listening');
  return { port: (server.address() as AddressInfo).port, close };
}
