import { readLocalValue } from '../../../src/db/repositories/localValues';
import { toLocalDate } from '../../../src/domain/dates';
import { applyImport, LAST_IMPORT, undoImport } from '../../../src/services/import/applyImport';
import { pickTextFile } from '../../../src/services/import/pickTextFile';
import { buildEntry, buildWeighIn } from '../../support/builders';
import { createSqlJsExecutor, createTestDatabase } from '../../support/createTestDatabase';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { importText, listSkipReasons, planText } from '../../support/importFiles';
import { listStoredRecords, listStoredVersions, storeRecords } from '../../support/storedRecords';

const TWO_DAYS = 'Date,Weight (kg),Calories\n2027-01-10,82.4,2150\n2027-01-11,82.1,1980';
const FOUR_ROWS = [
  'Date,Meal,Food,Calories',
  '2027-01-10,Breakfast,Toast,90',
  '2027-01-10,Breakfast,Toast,90',
  '2027-01-10,Lunch,Soup,310',
  '2027-01-11,Lunch,Soup,310',
].join('\n');
const MANY_ROWS = `Date,Food,Calories\n${'2027-01-10,Grape,3\n'.repeat(500)}`;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function listValues() {
  const entries = await listStoredRecords(services, 'diaryEntry');
  const weighIns = await listStoredRecords(services, 'weighIn');
  return {
    kcal: entries.map(({ kcal }) => kcal).sort((first, second) => first - second),
    kg: weighIns.map(({ kg }) => kg).sort(),
  };
}

async function logFirstDay() {
  await storeRecords(services, 'diaryEntry', [buildEntry({ date: '2027-01-10', kcal: 500 })]);
  await storeRecords(services, 'weighIn', [buildWeighIn({ date: '2027-01-10', kg: 80 })]);
}

describe('applyImport', () => {
  it.each(['skip', 'add', 'replace'] as const)(
    'keeps 4 entries after a second import of 4 rows, two identical, with policy %s',
    async (policy) => {
      await importText(services, FOUR_ROWS, policy);
      await importText(services, FOUR_ROWS, policy);

      expect((await listValues()).kcal).toEqual([90, 90, 310, 310]);
    },
  );

  it.each([
    ['skip', { kcal: [500, 1980], kg: [80, 82.1] }],
    ['add', { kcal: [500, 1980, 2150], kg: [82.1, 82.4] }],
    ['replace', { kcal: [1980, 2150], kg: [82.1, 82.4] }],
  ] as const)('applies policy %s to a day that has data', async (policy, expectedValues) => {
    await logFirstDay();

    await importText(services, TWO_DAYS, policy);

    expect(await listValues()).toEqual(expectedValues);
  });

  it('reports the rows of a day that has data', async () => {
    await logFirstDay();

    const plan = await planText(services, TWO_DAYS);

    expect(listSkipReasons(plan)).toEqual(['2 dayHasEntries', '2 dayHasWeighIn']);
    expect(plan).toMatchObject({ overlapDayCount: 1, range: { startDate: '2027-01-11' } });
  });

  it('plans food up to 14 days ahead and skips the rest of the future', async () => {
    const plan = await planText(
      services,
      'Date,Weight (kg),Calories\n2027-01-28,80,500\n2027-01-29,,500',
    );

    expect(plan.entries).toMatchObject([{ date: '2027-01-28', status: 'planned' }]);
    expect(listSkipReasons(plan)).toEqual(['2 futureDate', '3 futureDate']);
  });

  it("dates each entry's createdAt on its own day", async () => {
    const { entries } = await planText(services, TWO_DAYS);

    const createdDates = entries.map(({ createdAt }) => toLocalDate(new Date(createdAt)));
    expect(createdDates).toEqual(['2027-01-10', '2027-01-11']);
  });

  it('marks every imported record for sync', async () => {
    await importText(services, TWO_DAYS);

    const versions = await listStoredVersions(services);
    expect(versions.map(({ isDirty }) => isDirty)).toEqual([true, true, true, true]);
  });

  it('reports progress after each slice', async () => {
    const fractions: number[] = [];
    const plan = await planText(services, MANY_ROWS);

    await applyImport(services, plan, {
      fileName: 'a.csv',
      onProgress: (value) => fractions.push(value),
    });

    expect(fractions).toEqual([0.4, 0.8, 1]);
  });

  it('imports nothing when a later slice fails', async () => {
    const executeSql = await createSqlJsExecutor();
    let insertCount = 0;
    const database = await createTestDatabase({
      executeSql: (sql, params) =>
        sql.startsWith('insert into "diary_entries"') && ++insertCount === 2
          ? Promise.reject(new Error('database or disk is full'))
          : executeSql(sql, params),
    });
    services = await createTestServices({ database });

    await expect(importText(services, MANY_ROWS)).rejects.toThrow();

    expect(await listStoredVersions(services)).toEqual([]);
    expect((await listValues()).kcal).toEqual([]);
  });
});

describe('undoImport', () => {
  it('restores the entries and the weigh-in that the import replaced', async () => {
    await logFirstDay();
    await importText(services, TWO_DAYS, 'replace');

    await undoImport(services);

    expect(await listValues()).toEqual({ kcal: [500], kg: [80] });
  });

  it('leaves tombstones, so other devices drop the import too', async () => {
    await importText(services, TWO_DAYS);

    await undoImport(services);

    const versions = await listStoredVersions(services);
    expect(versions.filter(({ deleted, isDirty }) => deleted && isDirty)).toHaveLength(4);
  });

  it('keeps a weigh-in that was edited after the import', async () => {
    await importText(services, TWO_DAYS);
    await storeRecords(services, 'weighIn', [buildWeighIn({ date: '2027-01-10', kg: 79 })]);

    await undoImport(services);

    expect((await listValues()).kg).toEqual([79]);
  });

  it('undoes only the last import', async () => {
    await importText(services, 'Date,Calories\n2027-01-01,1500');
    await importText(services, TWO_DAYS);

    await undoImport(services);

    expect((await listValues()).kcal).toEqual([1500]);
    expect(
      await services.database.read((connection) => readLocalValue(connection, LAST_IMPORT)),
    ).toBeNull();
  });

  it('allows the same file to be imported again', async () => {
    await importText(services, FOUR_ROWS);
    await undoImport(services);

    expect(await importText(services, FOUR_ROWS)).toMatchObject({ entryCount: 4 });
  });
});

describe('pickTextFile', () => {
  const pickUnreadableFile = (name: string, sizeBytes: number) =>
    pickTextFile({
      files: {
        ...services.files,
        pickFile: async () => ({
          name,
          sizeBytes,
          readText: () => Promise.reject(new Error('not UTF-8')),
        }),
      },
    });

  it.each([
    ['diary.csv', 50 * 1024 * 1024 + 1, 'tooLarge'],
    ['export.ZIP', 100, 'zip'],
    ['export.xlsx', 100, 'spreadsheet'],
  ])('refuses %s of %d bytes before reading it', async (name, sizeBytes, problem) => {
    expect(await pickUnreadableFile(name, sizeBytes)).toMatchObject({ problem });
  });

  it('reports a file that cannot be read', async () => {
    expect(await pickUnreadableFile('diary.csv', 100)).toMatchObject({ problem: 'unreadable' });
  });
});
