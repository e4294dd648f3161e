import { describe, expect } from 'vitest';
import { deleteExpiredRows } from '../../src/db/deleteExpiredRows.js';
import { DAY_MS } from '../../src/time.js';
import { advanceClock } from '../support/clock.js';
import { it } from '../support/fixtures.js';
import { buildEdit, buildRecord, buildTombstone } from '../support/records.js';

const record = buildRecord('weighIn', { kg: 70 });
const key = { type: record.type, id: record.id };

describe('last write wins', () => {
  it('applies a later updatedAt', async ({ user }) => {
    const edit = buildEdit(record, { kg: 71 });
    await user.push([record]);

    expect(await user.push([edit])).toEqual([{ ...key, status: 'applied' }]);
    expect(await user.pullAll()).toEqual([edit]);
  });

  it.for([
    ['an earlier', -1],
    ['an equal', 0],
  ] as const)('responds to %s updatedAt with the stored record', async ([, offsetMs], { user }) => {
    await user.push([record]);

    expect(await user.push([buildEdit(record, { kg: 71 }, offsetMs)])).toEqual([
      { ...key, status: 'superseded', record },
    ]);
    expect(await user.pullAll()).toEqual([record]);
  });

  it('does not announce a change when a push is retried after a timeout', async ({ user }) => {
    await user.push([record]);
    const { nextSince } = await user.pull();
    await user.push([record]);

    expect((await user.pull(nextSince)).records).toEqual([]);
  });

  it('treats equal ids of different types as different records', async ({ user }) => {
    const dayStatus = { ...buildRecord('dayStatus'), id: record.id };
    await user.push([record, dayStatus]);

    expect(await user.pullAll()).toEqual([record, dayStatus]);
  });
});

describe('the same record twice in one push', () => {
  const edit = buildEdit(record, { kg: 71 });

  it.for([
    ['the later one is last', [record, edit], ['superseded', 'applied'], edit],
    ['the later one is first', [edit, record], ['applied', 'superseded'], edit],
    [
      'updatedAt is equal',
      [record, buildEdit(record, { kg: 71 }, 0)],
      ['applied', 'superseded'],
      record,
    ],
    [
      'the ids differ in case',
      [record, { ...edit, id: edit.id.toUpperCase() }],
      ['superseded', 'applied'],
      edit,
    ],
  ] as const)(
    'stores one version when %s',
    async ([, batch, expectedStatuses, expectedRecord], { user }) => {
      const results = await user.push([...batch]);

      expect(results.map(({ status }) => status)).toEqual(expectedStatuses);
      expect(results.find(({ status }) => status === 'superseded')?.record).toEqual(expectedRecord);
      expect(await user.pullAll()).toEqual([expectedRecord]);
    },
  );
});

describe('wrong clocks and offline phones', () => {
  it('delivers a record written at 07:00 to a phone that synced at 08:00', async ({ user }) => {
    const offlineRecord = { ...buildRecord(), updatedAt: '2026-06-03T07:00:00.000Z' };
    await user.push([{ ...record, updatedAt: '2026-06-03T08:00:00.000Z' }]);
    const { nextSince } = await user.pull();
    await user.push([offlineRecord]);

    expect((await user.pull(nextSince)).records).toEqual([offlineRecord]);
  });

  it('lets an edit 1 ms later replace a record from a clock that is a day fast', async ({
    user,
  }) => {
    const fastRecord = {
      ...buildRecord('diaryEntry', { quantity: 100 }),
      updatedAt: new Date(Date.now() + DAY_MS).toISOString(),
    };
    await user.push([fastRecord]);
    await user.push([buildEdit(fastRecord, { quantity: 150 })]);

    expect(await user.pullAll()).toMatchObject([{ data: { quantity: 150 } }]);
  });

  it('keeps a far-future updatedAt out of the cursor', async ({ user }) => {
    await user.push([{ ...record, updatedAt: '9999-01-01T00:00:00.000Z' }]);

    expect(Date.parse((await user.pull()).nextSince)).toBeLessThanOrEqual(Date.now());
  });

  it('accepts an entry whose food has not arrived', async ({ user }) => {
    const entry = buildRecord('diaryEntry', { foodId: buildRecord('food').id });

    expect(await user.pushForStatuses([entry])).toEqual(['applied']);
  });
});

describe('tombstones', () => {
  const tombstone = buildTombstone(record);

  it('keeps no data of a deleted record', async ({ user }) => {
    await user.push([record]);
    await user.push([{ ...tombstone, data: record.data }]);

    expect(await user.pullAll()).toEqual([tombstone]);
  });

  it('lets a later write undo a delete', async ({ user }) => {
    const restoredRecord = buildEdit(record, {}, 2);
    await user.push([tombstone]);
    await user.push([restoredRecord]);

    expect(await user.pullAll()).toEqual([restoredRecord]);
  });

  it('supersedes the old copy of a phone that returns after ten years', async ({
    server,
    user,
  }) => {
    await user.push([tombstone]);
    advanceClock(3650 * DAY_MS);
    await deleteExpiredRows(server.database);
    const returningPhone = await server.signIn(user.email);

    expect(await returningPhone.push([record])).toEqual([
      { ...key, status: 'superseded', record: tombstone },
    ]);
  });
});
