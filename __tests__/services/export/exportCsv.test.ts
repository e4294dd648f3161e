import { convertToKg } from '../../../src/domain/units';
import { exportCsv, type CsvKind } from '../../../src/services/export/exportCsv';
import { buildEntry, buildWeighIn } from '../../support/builders';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { parseOrThrow, planText } from '../../support/importFiles';
import { storeRecords } from '../../support/storedRecords';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function exportText(kind: CsvKind, options: Partial<Parameters<typeof exportCsv>[2]> = {}) {
  await exportCsv(services, kind, { weightUnit: 'kg', decimalSeparator: '.', ...options });
  return services.files.sharedFiles.at(-1)?.text ?? '';
}

describe('exportCsv', () => {
  it('writes daily totals with a byte order mark, CRLF and blank unknown macros', async () => {
    await storeRecords(services, 'diaryEntry', [
      buildEntry({ kcal: 1200.256 }),
      buildEntry({ kcal: 300, fat: null }),
      buildEntry({ kcal: 900, status: 'planned' }),
    ]);

    expect(await exportText('dailyTotals')).toBe(
      '\uFEFFDate,Calories (kcal),Protein (g),Carbs (g),Fat (g)\r\n2027-01-14,1500.26,20,44,\r\n',
    );
  });

  it('writes semicolons and decimal commas for a locale that uses them', async () => {
    await storeRecords(services, 'weighIn', [buildWeighIn({ kg: 72.4 })]);

    expect(await exportText('weighIns', { decimalSeparator: ',' })).toContain(
      '2027-01-14;72,4;72,4',
    );
  });

  it('orders the diary by date and meal', async () => {
    await storeRecords(services, 'diaryEntry', [
      buildEntry({ name: 'Third', meal: 'dinner' }),
      buildEntry({ name: 'Second', meal: 'breakfast' }),
      buildEntry({ name: 'First', meal: 'snacks', date: '2027-01-13' }),
    ]);

    expect(await exportText('diary')).toMatch(/First[^]*Second[^]*Third/);
  });

  it('keeps a food named =1+1 as text', async () => {
    await storeRecords(services, 'diaryEntry', [buildEntry({ name: '=1+1' })]);

    expect(await exportText('diary')).toContain(`,"'=1+1",`);
  });

  it('shares no file when there are no rows', async () => {
    const result = await exportCsv(services, 'diary', { weightUnit: 'kg', decimalSeparator: '.' });

    expect([result, services.files.sharedFiles]).toEqual(['empty', []]);
  });
});

describe('importing an export', () => {
  it.each(['=1+1', "'=1+1", '-5% mince', "'Nduja", 'Pâté, "coarse"; 🥖', 'None', 'N/A', 'Total'])(
    'returns the name %s',
    async (name) => {
      await storeRecords(services, 'diaryEntry', [
        buildEntry({ name, unit: 'serving' }),
        buildEntry(),
      ]);

      const { entries } = parseOrThrow(await exportText('diary'));

      expect(entries.map((entry) => entry.name)).toContain(name);
    },
  );

  it.each(['.', ','])(
    'returns the entries with the decimal separator "%s"',
    async (decimalSeparator) => {
      const entries = [
        buildEntry({
          meal: 'breakfast',
          quantity: 250,
          unit: 'ml',
          basis: 'ml',
          fibre: 0.5,
          sugar: 12,
        }),
        buildEntry({ quantity: 1.5, unit: 'serving', servingName: 'medium', servingSize: 118.5 }),
        buildEntry({
          meal: 'dinner',
          kcal: 1320.25,
          fat: null,
          status: 'planned',
          isEstimate: true,
        }),
      ];
      await storeRecords(services, 'diaryEntry', entries);

      const plan = await planText(
        await createTestServices(),
        await exportText('diary', { decimalSeparator }),
      );

      expect(plan.entries).toEqual(
        entries.map((entry) => ({
          ...entry,
          id: expect.any(String),
          createdAt: expect.any(String),
        })),
      );
    },
  );

  it('returns the weight in pounds and not the trend', async () => {
    const kg = convertToKg(180.2, 'lb');
    await storeRecords(services, 'weighIn', [
      buildWeighIn({ date: '2027-01-13' }),
      buildWeighIn({ kg }),
    ]);

    const file = parseOrThrow(await exportText('weighIns', { weightUnit: 'lb' }));

    expect([file.source, file.weighIns[1]?.kg]).toEqual(['trendplate', kg]);
  });
});
