import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { RECEIPT_HEADER } from '../../src/entitlements/schemas.js';
import {
  type PullResponse,
  pullResponseSchema,
  pushResponseSchema,
  type SyncRecord,
} from '../../src/sync/schemas.js';
import { DAY_MS } from '../../src/time.js';

export type ApiClient = ReturnType<typeof createApiClient>;

export function buildEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function buildReceipt(expiresAtMs = Date.now() + DAY_MS): string {
  return `fake-store:${randomUUID()}:${expiresAtMs}`;
}

/** `pull` and `push` expect a 200 that matches the documented schema; `http` expects nothing. */
export function createApiClient(
  baseUrl: string,
  credentials: { token?: string; receipt?: string } = {},
) {
  const { token, receipt } = credentials;
  const http = supertest.agent(baseUrl).set({
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(receipt && { [RECEIPT_HEADER]: receipt }),
  });

  async function pull(since?: string): Promise<PullResponse> {
    const response = await http.get('/sync').query({ since }).expect(200);
    return pullResponseSchema.parse(response.body);
  }

  async function pullAll(): Promise<SyncRecord[]> {
    let page = await pull();
    const records = [...page.records];
    while (page.hasMore) {
      page = await pull(page.nextSince);
      records.push(...page.records);
    }
    return records;
  }

  async function push(records: unknown[], syncGeneration = 1) {
    const response = await http.post('/sync').send({ syncGeneration, records }).expect(200);
    return pushResponseSchema.parse(response.body).results;
  }

  async function pushForStatuses(records: unknown[]) {
    return (await push(records)).map((result) => result.status);
  }

  return { http, pull, pullAll, push, pushForStatuses };
}
