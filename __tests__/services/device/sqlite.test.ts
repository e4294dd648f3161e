import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import {
  createSqliteExecutor,
  MAX_CACHED_STATEMENT_COUNT,
} from '../../../src/services/device/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const FAILING_SQL = 'insert invalid row';

function mockDatabase() {
  const finalizedSql: string[] = [];
  const prepareAsync = jest.fn(async (sql: string) => ({
    async executeForRawResultAsync(params: unknown[]) {
      if (sql === FAILING_SQL) throw new Error('UNIQUE constraint failed');
      return { getAllAsync: async () => [params] };
    },
    async finalizeAsync() {
      finalizedSql.push(sql);
      if (sql === FAILING_SQL) throw new Error('Error code 19');
    },
  }));
  const database = { execAsync: jest.fn(), prepareAsync } as unknown as SQLiteDatabase;
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { prepareAsync, finalizedSql };
}

describe('createSqliteExecutor', () => {
  it('opens the database again after a failed open', async () => {
    mockDatabase();
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));
    const executeSql = createSqliteExecutor();
    await expect(executeSql('select ?', [1])).rejects.toThrow('disk I/O error');
    expect(await executeSql('select ?', [1])).toEqual([[1]]);
  });

  it('prepares a repeated statement once', async () => {
    const { prepareAsync } = mockDatabase();
    const executeSql = createSqliteExecutor();
    await executeSql('select ?', [1]);
    expect(await executeSql('select ?', [2])).toEqual([[2]]);
    expect(prepareAsync).toHaveBeenCalledTimes(1);
  });

  it('finalizes a failed statement and rejects with its original error', async () => {
    const { finalizedSql } = mockDatabase();
    await expect(createSqliteExecutor()(FAILING_SQL, [])).rejects.toThrow('UNIQUE constraint');
    expect(finalizedSql).toEqual([FAILING_SQL]);
  });

  it('finalizes the least recently used statement when the cache is full', async () => {
    const { finalizedSql } = mockDatabase();
    const executeSql = createSqliteExecutor();
    for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++) {
      await executeSql(`select ${index}`, []);
    }
    await executeSql('select 0', []);
    await executeSql('select null', []);
    expect(finalizedSql).toEqual(['select 1']);
  });
});
