import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Headers, query strings and bodies are left out: they hold tokens, codes and diary content. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path }: Request) => ({ id, method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
  });
}
