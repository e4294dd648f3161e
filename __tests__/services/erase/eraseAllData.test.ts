import { sql } from 'drizzle-orm';

import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { isPro, refreshEntitlement } from '../../../src/services/billing/entitlement';
import { eraseAllData } from '../../../src/services/erase/eraseAllData';
import { createTestServices, type TestServices } from '../../support/createTestServices';

function listNonEmptyTables({ database }: TestServices): Promise<string[]> {
  return database.read(async (connection) => {
    const tables = await connection.values<[string]>(
      sql`select name from sqlite_master where type = 'table' order by name`,
    );
    const tableNames = [];
    for (const [name] of tables) {
      const rows = await connection.values(sql`select 1 from ${sql.identifier(name)} limit 1`);
      if (rows.length > 0) tableNames.push(name);
    }
    return tableNames;
  });
}

describe('eraseAllData', () => {
  it('empties every table except the migration log, without tombstones', async () => {
    const services = await createTestServices({ store: 'unavailable' });
    await loadSampleData(services.database, 'week1', '2027-01-14');

    await eraseAllData(services);

    expect(await listNonEmptyTables(services)).toEqual(['__drizzle_migrations']);
  });

  it('notifies the subscribers of the profile', async () => {
    const services = await createTestServices();
    const changedTables: string[] = [];
    services.database.subscribe((tableNames) => changedTables.push(...tableNames));

    await eraseAllData(services);

    expect(changedTables).toContain('profiles');
  });

  it('keeps a store subscription', async () => {
    const services = await createTestServices({ store: 'pro' });
    await refreshEntitlement(services);

    await eraseAllData(services);

    expect(await isPro(services)).toBe(true);
  });
});
