import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { ApiError } from './errors.js';
import { parseRequest } from './validation.js';

export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;

/**
 * Returns a function that reads and validates a JSON body. A route calls it after authorising the
 * request, so that an anonymous client cannot make the server buffer megabytes.
 */
export function createBodyReader<Body>(schema: z.ZodType<Body>, limitBytes: number) {
  const parseJson = promisify(express.json({ limit: limitBytes }));

  return async function readBody(request: Request, response: Response): Promise<Body> {
    try {
      await parseJson(request, response);
    } catch (error) {
      const isTooLarge = error instanceof Error && 'status' in error && error.status === 413;
      throw isTooLarge
        ? new ApiError('payload_too_large', `body: Expected at most ${limitBytes} bytes`)
        : new ApiError('invalid_request', 'body: Expected valid JSON in UTF-8');
    }
    return parseRequest(schema, request.body);
  };
}
