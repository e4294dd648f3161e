import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE prefixes: connection exception, insufficient resources, shutdown or startup. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;
/** pg reports a dropped connection and a pool timeout by message only. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;
const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EPIPE',
  'ETIMEDOUT',
]);

/** Drizzle's wrapper quotes the query's parameters, which hold diary content. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : undefined;
}

export function isDatabaseUnavailable(queryError: unknown): boolean {
  const error = unwrapQueryError(queryError);
  const code = getErrorCode(error) ?? '';
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(code);
  }
  return (
    SOCKET_ERROR_CODES.has(code) ||
    (error instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(error.message))
  );
}
