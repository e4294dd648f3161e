import { findRecord } from '../../src/db/recordRows';
import { deleteRecords, saveRecords } from '../../src/db/recordWrites';
import { buildFood, buildWeighIn } from '../support/builders';
import { createSqlJsExecutor, createTestDatabase } from '../support/createTestDatabase';

describe('serialised access', () => {
  it('starts a read only after the earlier write has committed', async () => {
    const database = await createTestDatabase();
    const food = buildFood();

    const [, storedFood] = await Promise.all([
      database.write(async (transaction) => {
        await new Promise((resolve) => setImmediate(resolve));
        await saveRecords(transaction, 'food', [food]);
      }),
      database.read((connection) => findRecord(connection, 'food', food.id)),
    ]);

    expect(storedFood).toEqual(food);
  });

  it('loses no update when read-modify-write transactions overlap', async () => {
    const database = await createTestDatabase();
    const weighIn = buildWeighIn({ kg: 80 });
    await database.write((transaction) => saveRecords(transaction, 'weighIn', [weighIn]));
    const incrementWeight = () =>
      database.write(async (transaction) => {
        const storedWeighIn = await findRecord(transaction, 'weighIn', weighIn.id);
        await saveRecords(transaction, 'weighIn', [{ ...weighIn, kg: storedWeighIn!.kg + 1 }]);
      });

    await Promise.all(Array.from({ length: 10 }, incrementWeight));

    const result = await database.read((connection) =>
      findRecord(connection, 'weighIn', weighIn.id),
    );
    expect(result?.kg).toBe(90);
  });

  it('runs the next call after a rejected one', async () => {
    const database = await createTestDatabase();

    const results = await Promise.allSettled([
      database.write(() => Promise.reject(new Error('Callback failed'))),
      database.write((transaction) => saveRecords(transaction, 'food', [buildFood()])),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('rollback', () => {
  it('discards the writes of a callback that rejects', async () => {
    const database = await createTestDatabase();
    const food = buildFood();

    const result = database.write(async (transaction) => {
      await saveRecords(transaction, 'food', [food]);
      throw new Error('Callback failed');
    });

    await expect(result).rejects.toThrow('Callback failed');
    expect(await database.read((connection) => findRecord(connection, 'food', food.id))).toBeNull();
  });

  it.each(['insert into "record_versions"', 'commit'])(
    'stores no record when the statement `%s` fails',
    async (failingStatement) => {
      const executeSql = await createSqlJsExecutor();
      const database = await createTestDatabase({
        executeSql: (sql, params) =>
          sql.startsWith(failingStatement)
            ? Promise.reject(new Error('disk I/O error'))
            : executeSql(sql, params),
      });

      const result = database.write((transaction) =>
        saveRecords(transaction, 'food', [buildFood()]),
      );

      await expect(result).rejects.toThrow(failingStatement);
      expect(await executeSql('select count(*) from foods', [])).toEqual([[0]]);
    },
  );
});

describe('a failed rollback', () => {
  it("reports the statement's error when SQLite has already rolled back on a full disk", async () => {
    const executeSql = await createSqlJsExecutor();
    const database = await createTestDatabase({ executeSql });
    await executeSql('pragma max_page_count = 1', []);
    const foods = Array.from({ length: 500 }, () => buildFood());

    const result = database.write(async (transaction) => {
      for (const food of foods) await saveRecords(transaction, 'food', [food]);
    });

    await expect(result).rejects.toMatchObject({
      cause: { message: 'database or disk is full' },
    });
    expect(await executeSql('select count(*) from foods', [])).toEqual([[0]]);
  });

  it('commits nothing of a transaction that stayed open, and accepts a retried write', async () => {
    const executeSql = await createSqlJsExecutor();
    let failingStatement: RegExp | null = /^(commit|rollback)$/;
    const database = await createTestDatabase({
      executeSql: (sql, params) =>
        failingStatement?.test(sql)
          ? Promise.reject(new Error('disk I/O error'))
          : executeSql(sql, params),
    });
    const saveFood = (name: string) =>
      database.write((transaction) => saveRecords(transaction, 'food', [buildFood({ name })]));
    await expect(saveFood('Failed')).rejects.toThrow('commit');
    failingStatement = null;

    await saveFood('Retried').catch(() => saveFood('Retried'));

    expect(await executeSql('select name from foods', [])).toEqual([['Retried']]);
  });
});

describe('change notification', () => {
  async function createObservedDatabase() {
    const database = await createTestDatabase();
    const listener = jest.fn();
    return { database, listener, unsubscribe: database.subscribe(listener) };
  }

  it('reports the written tables once per commit', async () => {
    const { database, listener } = await createObservedDatabase();

    await database.write(async (transaction) => {
      await saveRecords(transaction, 'food', [buildFood()]);
      await saveRecords(transaction, 'weighIn', [buildWeighIn()]);
    });

    expect(listener.mock.calls).toEqual([[new Set(['foods', 'weigh_ins', 'record_versions'])]]);
  });

  it('reports a delete without the tables of earlier commits', async () => {
    const { database, listener } = await createObservedDatabase();
    const food = buildFood();
    await database.write((transaction) => saveRecords(transaction, 'food', [food]));
    await database.write((transaction) => saveRecords(transaction, 'weighIn', [buildWeighIn()]));

    await database.write((transaction) => deleteRecords(transaction, 'food', [food.id]));

    expect(listener).toHaveBeenLastCalledWith(new Set(['foods', 'record_versions']));
  });

  it('does not report a transaction that wrote nothing', async () => {
    const { database, listener } = await createObservedDatabase();

    await database.write((transaction) => findRecord(transaction, 'food', buildFood().id));

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not report a transaction that rolled back', async () => {
    const { database, listener } = await createObservedDatabase();

    const result = database.write(async (transaction) => {
      await saveRecords(transaction, 'food', [buildFood()]);
      throw new Error('Callback failed');
    });

    await expect(result).rejects.toThrow();
    expect(listener).not.toHaveBeenCalled();
  });

  it('resolves a committed write and calls the other listeners when one throws', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const { database, listener } = await createObservedDatabase();
    listener.mockImplementation(() => {
      throw new Error('Listener failed');
    });
    const secondListener = jest.fn();
    database.subscribe(secondListener);

    await database.write((transaction) => saveRecords(transaction, 'food', [buildFood()]));

    expect(secondListener).toHaveBeenCalledTimes(1);
    expect(logError).toHaveBeenCalledTimes(1);
    logError.mockRestore();
  });

  it('stops calling a listener that has unsubscribed', async () => {
    const { database, listener, unsubscribe } = await createObservedDatabase();
    unsubscribe();

    await database.write((transaction) => saveRecords(transaction, 'food', [buildFood()]));

    expect(listener).not.toHaveBeenCalled();
  });
});
