import type { z } from 'zod';
import { ApiError } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Names each failing field by its path. `rootName` stands for the value as a whole. */
export function formatIssues(error: z.ZodError, rootName: string): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || rootName}: ${issue.message}`)
    .join('; ');
}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', formatIssues(result.error, 'body'));
  }
  return result.data;
}
