import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { startHttpServer } from '../../src/http/server.js';

export type Responder = (response: ServerResponse) => void;

export function createContentResponder(content: string | null, finishReason = 'stop'): Responder {
  const choices = [{ finish_reason: finishReason, message: { role: 'assistant', content } }];
  return (response) => response.end(JSON.stringify({ choices }));
}

/** A local `/chat/completions` server that stops when the current test ends. */
export async function startMockEstimator(respond: Responder) {
  const exchanges: {
    path?: string;
    headers: IncomingHttpHeaders;
    body: unknown;
    response: ServerResponse;
  }[] = [];
  const server = await startHttpServer(async (request, response) => {
    const body = await json(request);
    exchanges.push({ path: request.url, headers: request.headers, body, response });
    respond(response);
  }, 0);
  onTestFinished(async () => {
    exchanges.forEach(({ response }) => response.destroy());
    await server.close();
  });
  return { baseUrl: `http://127.0.0.1:${server.port}/v1`, exchanges };
}
