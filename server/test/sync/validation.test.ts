import { describe, expect } from 'vitest';
import { RECORD_TYPES, type RecordType } from '../../src/sync/recordData.js';
import { buildReceipt, createApiClient } from '../support/apiClient.js';
import { it as baseIt } from '../support/fixtures.js';
import { buildRecord, buildRecords, INGREDIENT } from '../support/records.js';

const it = baseIt.extend('proUser', ({ server, user }) =>
  createApiClient(server.url, { token: user.token, receipt: buildReceipt() }),
);

type DataCase = [RecordType, Record<string, unknown>];

describe('valid records', () => {
  it.for(RECORD_TYPES)(
    'round-trips a %s with only its required fields',
    async (type, { proUser }) => {
      const record = buildRecord(type);
      await proUser.push([record]);

      expect(await proUser.pullAll()).toEqual([record]);
    },
  );

  it.for<[string, ...DataCase]>([
    [
      'null optional food fields',
      'food',
      { brand: null, barcode: null, portions: null, fibre100: null },
    ],
    [
      'a quick add with null macros',
      'diaryEntry',
      { foodId: null, basis: null, protein: null, kcal: 0 },
    ],
    ['the upper food limits', 'food', { name: '🥑'.repeat(200), kcal100: 900, fat100: 100 }],
    ['the lowest weight', 'weighIn', { kg: 20 }],
    ['the highest weight', 'weighIn', { kg: 400 }],
    ['the largest quantity', 'diaryEntry', { quantity: 5000 }],
    ['an empty pantry', 'pantryItem', { packsInStock: 0 }],
    [
      '100 ingredients with long names',
      'recipe',
      { ingredients: Array(100).fill({ ...INGREDIENT, name: '🥑'.repeat(200) }) },
    ],
    ['unknown fields', 'weighIn', { bodyFat: { percent: 21.5, tags: ['scale'] } }],
    ['unknown nested fields', 'recipe', { ingredients: [{ ...INGREDIENT, note: 'rolled' }] }],
    ['a NUL character', 'food', { name: 'Oat\u0000s', 'key\u0000': 1 }],
    ['lone surrogates', 'food', { name: 'Oats \ud83e', brand: '\udd51' }],
    ['array literal syntax', 'food', { name: '{"a\\b",NULL}\' $1' }],
    ['the year 0', 'weighIn', { date: '0000-01-01' }],
  ])('round-trips %s', async ([, type, data], { proUser }) => {
    const record = buildRecord(type, data);
    await proUser.push([record]);

    expect(await proUser.pullAll()).toEqual([record]);
  });

  it.for(['0000-01-01T00:00:00.000Z', '1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
    'round-trips updatedAt %s',
    async (updatedAt, { user }) => {
      await user.push([{ ...buildRecord(), updatedAt }]);

      expect(await user.pullAll()).toMatchObject([{ updatedAt }]);
    },
  );
});

describe('invalid records', () => {
  it.for<[string, unknown]>([
    ['record', null],
    ['record', 'text'],
    ['type', { ...buildRecord(), type: 'workout' }],
    ['type', { ...buildRecord(), type: 'constructor' }],
    ['id', { ...buildRecord(), id: 'id\u0000' }],
    ['id', { ...buildRecord(), id: 7 }],
    ['updatedAt', { ...buildRecord(), updatedAt: '2026-13-01T00:00:00Z' }],
    ['updatedAt', { ...buildRecord(), updatedAt: '+275760-09-13T00:00:00.001Z' }],
    ['deleted', { ...buildRecord(), deleted: undefined }],
    ['data', { ...buildRecord(), data: null }],
    ['data', buildRecord('weighIn', { note: 'x'.repeat(300_000) })],
    ['kg', buildRecord('weighIn', { kg: 19.9 })],
    ['kg', buildRecord('weighIn', { kg: 400.1 })],
    ['date', buildRecord('dayStatus', { date: '2026-02-30' })],
    ['name', buildRecord('food', { name: '' })],
    ['kcal100', buildRecord('food', { kcal100: 901 })],
    ['quantity', buildRecord('diaryEntry', { quantity: 0 })],
    ['kcal', buildRecord('targetSet', { kcal: 0 })],
    ['activity', buildRecord('profile', { activity: 1.9 })],
    ['ingredients.0.grams', buildRecord('recipe', { ingredients: [{ ...INGREDIENT, grams: 0 }] })],
    ['packsInStock', buildRecord('pantryItem', { packsInStock: -1 })],
  ])('reports a bad %s and stores the rest (case %#)', async ([field, invalidRecord], { user }) => {
    const [before, after] = buildRecords(2);

    expect(await user.push([before, invalidRecord, after])).toMatchObject([
      { status: 'applied' },
      { status: 'invalid', message: expect.stringMatching(`^${field}: `) },
      { status: 'applied' },
    ]);
    expect(await user.pullAll()).toEqual([before, after]);
  });

  it('echoes the key of a record of an unknown type', async ({ user }) => {
    const record = { ...buildRecord(), type: 'workout' };

    expect(await user.push([record])).toMatchObject([{ type: 'workout', id: record.id }]);
  });

  it('reports data nested 50,000 levels deep', async ({ user }) => {
    const records = [buildRecord('weighIn', { nested: 'PLACEHOLDER' }), buildRecord()];
    const body = JSON.stringify({ syncGeneration: 1, records }).replace(
      '"PLACEHOLDER"',
      '['.repeat(50_000) + ']'.repeat(50_000),
    );
    const response = await user.http.post('/sync').type('json').send(body).expect(200);

    expect(response.body.results).toMatchObject([{ status: 'invalid' }, { status: 'applied' }]);
  });
});

describe('invalid pushes', () => {
  it.for<[string, object]>([
    ['syncGeneration', { records: [] }],
    ['syncGeneration', { syncGeneration: 1.5, records: [] }],
    ['records', { syncGeneration: 1, records: {} }],
    ['body', []],
  ])('returns 400 and names %s (case %#)', async ([field, body], { user }) => {
    const response = await user.http.post('/sync').send(body).expect(400);

    expect(response.body.error.message).toMatch(new RegExp(`^${field}: `));
  });

  it.for([
    ['501 records', buildRecords(501)],
    ['a body over 8 MiB', ['x'.repeat(8 * 1024 * 1024)]],
  ] as const)('returns 413 for %s', async ([, records], { user }) => {
    const response = await user.http.post('/sync').send({ syncGeneration: 1, records }).expect(413);

    expect(response.body.error.code).toBe('payload_too_large');
  });
});
