import { z } from 'zod';

import { readLocalValue, writeLocalValue } from '../../../src/db/repositories/localValues';
import { createTestDatabase } from '../../support/createTestDatabase';

const RETRY_COUNT = { key: 'retryCount', schema: z.number().nullable(), defaultValue: 3 };

it.each([
  ['the default before the first write', [], 3],
  ['the last written value', [1, 2], 2],
  ['a written zero', [0], 0],
  ['the default after null is written', [1, null], 3],
])('reads %s', async (_, writtenValues, expectedValue) => {
  const database = await createTestDatabase();

  for (const value of writtenValues) {
    await database.write((transaction) => writeLocalValue(transaction, RETRY_COUNT, value));
  }

  expect(await database.read((connection) => readLocalValue(connection, RETRY_COUNT))).toBe(
    expectedValue,
  );
});
