import { createDatabase, type ExecuteSql } from '../../src/db/database';
import { migrateDatabase, type Migrations } from '../../src/db/migrateDatabase';
import bundledMigrations from '../../src/db/migrations/migrations';
import { createSqlJsExecutor } from '../support/createTestDatabase';

const { journal } = bundledMigrations;

const FIRST_MIGRATION: Migrations = {
  ...bundledMigrations,
  journal: { entries: journal.entries.slice(0, 1) },
};

/** Plain SQL, because the repositories write the latest schema and not the first. */
const ROW_VALUES_BY_TABLE = {
  diary_entries: `n, date('2026-01-01', n || ' days'), 'lunch', 'Stew', n, null, 150, 'g', 'g', null, null, n * 1.25, 10, null, 8, null, null, 'eaten', 0, '2026-01-01T08:00:00.000Z'`,
  foods: `n, 'Stew', null, null, 'g', n * 0.5, 10, 22, 8, null, null, null, '[]', null, null, 'custom', 0`,
  weigh_ins: `n, date('2026-01-01', n || ' days'), 80 + n * 0.01`,
  day_statuses: `n, date('2026-01-01', n || ' days'), 1`,
  recipes: `n, 'Dal', 2, '[]', null, 0, null`,
  pantry_items: `n, n, 500, 'g', 5, 2`,
  profiles: `n, 'male', 1990, 180, 1.2, 'lose', 0.5, null`,
  target_sets: `n, 2000 + n, 140, 225, 60, 'custom', '2026-01-01', '2026-01-01T08:00:00.000Z'`,
  record_versions: `'diaryEntry', n, n, 0, 1, null`,
  local_values: `n, 'true'`,
};

function appendMigration(...statements: string[]): Migrations {
  const idx = journal.entries.length;
  const when = Math.max(...journal.entries.map((entry) => entry.when)) + 1;
  return {
    journal: { entries: [...journal.entries, { idx, when, tag: 'test', breakpoints: true }] },
    migrations: {
      ...bundledMigrations.migrations,
      [`m${String(idx).padStart(4, '0')}`]: statements.join('--> statement-breakpoint'),
    },
  };
}

async function createPopulatedDatabase() {
  const executeSql = await createSqlJsExecutor();
  const database = createDatabase(executeSql, () => new Date());
  await migrateDatabase(database, FIRST_MIGRATION);
  for (const [tableName, rowValues] of Object.entries(ROW_VALUES_BY_TABLE)) {
    await executeSql(
      `with recursive series(n) as (select 1 union all select n + 1 from series where n < 200)
       insert into ${tableName} select ${rowValues} from series`,
      [],
    );
  }
  return { database, executeSql };
}

function readCountsAndTotals(executeSql: ExecuteSql) {
  const queries = [
    ...Object.keys(ROW_VALUES_BY_TABLE).map((tableName) => `select count(*) from ${tableName}`),
    'select sum(kcal), sum(protein), sum(carbs), sum(fat) from diary_entries',
    'select sum(kcal100) from foods',
    'select sum(kg) from weigh_ins',
    'select sum(kcal) from target_sets',
    'select sum(updated_at), sum(is_dirty) from record_versions',
  ];
  return Promise.all(queries.map((query) => executeSql(query, [])));
}

const ADD_COLUMN = 'alter table diary_entries add note text';
const COUNT_NEW_COLUMN = 'select count(*) from diary_entries where note is null';

it('keeps row counts and totals through every later migration', async () => {
  const { database, executeSql } = await createPopulatedDatabase();
  const expectedTotals = await readCountsAndTotals(executeSql);

  await migrateDatabase(database, appendMigration(ADD_COLUMN));

  expect(await executeSql(COUNT_NEW_COLUMN, [])).toEqual([[200]]);
  expect(await readCountsAndTotals(executeSql)).toEqual(expectedTotals);
});

it('applies each migration once', async () => {
  const { database, executeSql } = await createPopulatedDatabase();

  await migrateDatabase(database);
  await migrateDatabase(database);

  const appliedCount = await executeSql('select count(*) from __drizzle_migrations', []);
  expect(appliedCount).toEqual([[journal.entries.length]]);
});

it('leaves the data intact when a migration fails part way', async () => {
  const { database, executeSql } = await createPopulatedDatabase();
  const expectedTotals = await readCountsAndTotals(executeSql);
  const migrations = appendMigration('drop table diary_entries', 'drop table missing_table');

  await expect(migrateDatabase(database, migrations)).rejects.toThrow('missing_table');

  expect(await readCountsAndTotals(executeSql)).toEqual(expectedTotals);
});

it('completes a failed migration on retry', async () => {
  const { database, executeSql } = await createPopulatedDatabase();
  const migrations = appendMigration(ADD_COLUMN, 'drop table missing_table');
  await expect(migrateDatabase(database, migrations)).rejects.toThrow('missing_table');
  await executeSql('create table missing_table (id)', []);

  await migrateDatabase(database, migrations);

  expect(await executeSql(COUNT_NEW_COLUMN, [])).toEqual([[200]]);
});

it('orders the journal by timestamp, because the migrator skips an older entry', () => {
  const timestamps = journal.entries.map(({ when }) => when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
});
