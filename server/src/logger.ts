import { type DestinationStream, type Level, type Logger, pino } from 'pino';
import { getErrorCode, unwrapQueryError } from './db/errors.js';

/** SQLSTATE class 22, whose messages quote the offending value. */
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;

interface SerializedError {
  type: string;
  code?: string;
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

/** An allowlist: errors carry request bodies, query parameters and rows in other properties. */
export function serializeError(thrownValue: unknown): SerializedError {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const code = getErrorCode(error);
  if (DATA_EXCEPTION_PATTERN.test(code ?? '')) {
    return { type: error.name, code };
  }
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return { type: error.name, code, message: error.message, stack: error.stack, cause };
}

/** One line for a terminal. A refused dual-stack connection has a code and an empty message. */
export function formatError(error: unknown): string {
  const { message, code, type } = serializeError(error);
  return (message || code || type).replaceAll('\n', ' ');
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
