import { z } from 'zod';
import { KIBIBYTE } from '../http/bodyReader.js';
import { formatIssues } from '../http/validation.js';
import { DATA_SCHEMA_BY_TYPE, type RecordType } from './recordData.js';
import { recordHeaderSchema } from './schemas.js';

/** Unknown fields are otherwise unbounded. A recipe of 100 ingredients needs at most half. */
const MAX_DATA_BYTES = 256 * KIBIBYTE;
/** Far deeper JSON overflows the stack of JSON.stringify and of PostgreSQL's parser. */
const MAX_DATA_DEPTH = 64;

const pushedRecordSchema = recordHeaderSchema.extend({ data: z.unknown().optional() });

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface ValidRecord extends RecordKey {
  updatedAtMs: number;
  /** Null in a tombstone. */
  dataJson: string | null;
}

export type ParseResult =
  { isValid: true; record: ValidRecord } | { isValid: false; message: string };

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** The data is stored as it was sent, not as zod returns it. A tombstone's data is ignored. */
export function parseRecord(input: unknown): ParseResult {
  const header = pushedRecordSchema.safeParse(input);
  if (!header.success) {
    return { isValid: false, message: formatIssues(header.error, 'record') };
  }
  const { type, id, updatedAt, deleted, data } = header.data;
  const updatedAtMs = Date.parse(updatedAt);
  if (deleted) {
    return { isValid: true, record: { type, id, updatedAtMs, dataJson: null } };
  }

  const { error } = DATA_SCHEMA_BY_TYPE[type].safeParse(data);
  if (error) {
    return { isValid: false, message: formatIssues(error, 'data') };
  }
  if (exceedsDepth(data, MAX_DATA_DEPTH)) {
    return {
      isValid: false,
      message: `data: Expected at most ${MAX_DATA_DEPTH} levels of nesting`,
    };
  }
  const dataJson = JSON.stringify(data);
  if (Buffer.byteLength(dataJson) > MAX_DATA_BYTES) {
    return { isValid: false, message: `data: Expected at most ${MAX_DATA_BYTES} bytes` };
  }
  return { isValid: true, record: { type, id, updatedAtMs, dataJson } };
}
