import fc from 'fast-check';

import {
  parseImportFile,
  parseImportFileAsync,
} from '../../../src/services/import/parseImportFile';
import { listSkipReasons, parseOrThrow } from '../../support/importFiles';

const PLAIN_FILE = 'Date,Weight (kg),Calories\n2026-03-13,82.4,2150\n2026-03-14,82.1,1980\n';

function readValues(text: string) {
  const { entries, weighIns, skippedRows } = parseOrThrow(text);
  return {
    entries: entries.map(({ date, kcal }) => ({ date, kcal })),
    weighIns: weighIns.map(({ date, kg }) => ({ date, kg })),
    skippedRows,
  };
}

describe('the same data spelled another way', () => {
  it.each([
    ['a byte order mark', `\uFEFF${PLAIN_FILE}`],
    ['CRLF', PLAIN_FILE.replaceAll('\n', '\r\n')],
    ['mixed line endings', PLAIN_FILE.replace('\n', '\r\n')],
    ['tabs', PLAIN_FILE.replaceAll(',', '\t')],
    ['semicolons and decimal commas', PLAIN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
    ['upper-case headers', PLAIN_FILE.toUpperCase()],
    ['snake-case headers', PLAIN_FILE.replace('Weight (kg)', 'weight_kg')],
    ['a title row', `My diary, by date\n\n${PLAIN_FILE}`],
    ['empty rows', PLAIN_FILE.replaceAll('\n', '\n,,\n\n')],
    ['padded cells', PLAIN_FILE.replaceAll(',', ' , ')],
    ['trailing delimiters', PLAIN_FILE.replaceAll('0\n', '0,\n')],
    ['full-width characters', PLAIN_FILE.replace('Date', 'Ｄａｔｅ').replace('82.4', '８２．４')],
    ['units in the cells', PLAIN_FILE.replace('82.4', '82.4 kg').replace('2150', '2150 kcal')],
  ])('reads a file with %s', (_description, text) => {
    expect(readValues(text)).toEqual(readValues(PLAIN_FILE));
  });
});

describe('dates', () => {
  it.each([
    '2026/03/13',
    '20260313',
    '2026-03-13 07:15:00',
    '2026-03-13T07:15',
    '13/03/2026',
    '13.3.26',
    '3/13/26 7:15 PM',
    '13 March 2026',
    '13-Mar-26',
    'Fri, March 13th, 2026',
  ])('reads %s', (cell) => {
    expect(parseOrThrow(`Date,Calories\n"${cell}",2000`).entries[0]?.date).toBe('2026-03-13');
  });

  it.each(['2026-02-30', '31/02/2026', '46094', '13 March', 'yesterday', '0026-03-13'])(
    'skips a row dated %s',
    (cell) => {
      expect(listSkipReasons(parseOrThrow(`Date,Calories\n${cell},2000`))).toEqual([
        '2 invalidDate',
      ]);
    },
  );

  it('asks for the order when no number exceeds 12', () => {
    expect(parseImportFile('Date,Calories\n01/02/2026,2000')).toEqual({
      status: 'ambiguous',
      option: 'dateOrder',
      example: '01/02/2026',
    });
  });

  it.each([
    ['dmy', '2026-02-01'],
    ['mdy', '2026-01-02'],
  ] as const)('applies the answer %s', (dateOrder, expectedDate) => {
    const file = parseOrThrow('Date,Calories\n01/02/2026,2000', { dateOrder });

    expect(file.entries[0]?.date).toBe(expectedDate);
  });

  it('applies the order of a later row to every row', () => {
    const file = parseOrThrow('Date,Calories\n01/02/2026,2000\n01/13/2026,2000');

    expect(file.entries.map(({ date }) => date)).toEqual(['2026-01-02', '2026-01-13']);
  });

  it('refuses dates that start with a two-digit year', () => {
    expect(parseImportFile('Date,Calories\n26-03-13,2000\n26-03-14,2000')).toMatchObject({
      problem: 'shortYearFirst',
      example: '26-03-13',
    });
  });

  it('reads two-digit years across New Year', () => {
    const file = parseOrThrow('Date,Calories\n12/31/25,2000\n1/1/26,2000');

    expect(file.entries.map(({ date }) => date)).toEqual(['2025-12-31', '2026-01-01']);
  });

  it('refuses a file that has both orders', () => {
    expect(parseImportFile('Date,Calories\n13/01/2026,2000\n01/14/2026,2000')).toMatchObject({
      problem: 'mixedDateOrder',
      dayFirstExample: '13/01/2026',
      monthFirstExample: '01/14/2026',
    });
  });
});

describe('numbers', () => {
  it.each([
    ['Date,Calories\n2026-03-13,"1,320"', 1320],
    ['Date;Calories;Fat\n2026-03-13;1.320;40,5', 1320],
    ['Date;Calories\n2026-03-13;1 320,5', 1320.5],
    ['Date,Calories,Fat\n2026-03-13,1.325,0.125', 1.325],
    ['Date,Energy (kJ)\n2026-03-13,8368', 2000],
    ['Date,Energy\n,(kJ)\n2026-03-13,8368', 2000],
    ['Date,Energy (kJ),Energy (kcal)\n2026-03-13,8400,2007', 2007],
  ])('reads %j as %d kcal', (text, expectedKcal) => {
    expect(parseOrThrow(text).entries[0]?.kcal).toBeCloseTo(expectedKcal, 3);
  });

  it.each(['Date;Calories\n2026-03-13;1.320', 'Date,Calories,Fat\n2026-03-13,1.320,40.5'])(
    'asks for the decimal separator of %j',
    (text) => {
      expect(parseImportFile(text)).toMatchObject({ option: 'decimalSeparator', example: '1.320' });
    },
  );

  it('applies the answered decimal separator', () => {
    const file = parseOrThrow('Date;Calories\n2026-03-13;1.320', { decimalSeparator: ',' });

    expect(file.entries[0]?.kcal).toBe(1320);
  });

  it('reads three decimals of a weight as a fraction', () => {
    expect(parseOrThrow('Date;Weight (kg)\n2026-03-13;82,125').weighIns[0]?.kg).toBe(82.125);
  });

  it.each(['1/2 cup', '1 1/2 cups', '1½ cups', '1.8e2 g'])(
    'keeps the amount %s as text',
    (amount) => {
      const file = parseOrThrow(`Date,Food,Amount,Calories\n2026-03-13,Rice,${amount},200`);

      expect(file.entries).toMatchObject([{ quantity: 1, servingName: amount, kcal: 200 }]);
    },
  );

  it('asks for the weight unit when the file has none', () => {
    expect(parseImportFile('Date,Weight\n2026-03-13,120')).toMatchObject({ option: 'weightUnit' });
  });

  it("prefers the file's weight unit to the answer", () => {
    expect(parseOrThrow(PLAIN_FILE, { weightUnit: 'lb' }).weighIns[0]?.kg).toBe(82.4);
  });

  it("does not read a food's weight as a weigh-in", () => {
    const file = parseOrThrow('Date,Food,Weight,Calories\n2026-03-13,Rice,150,195');

    expect(file).toMatchObject({ weighIns: [], ignoredColumns: ['Weight'] });
  });
});

describe('skipped rows', () => {
  it.each([
    [',82.4,,', 'noDate'],
    ['2026-03-14,0,0,', 'noValues'],
    ['2026-03-14,n/a,,', 'noValues'],
    ['2026-03-14,,,70', 'noEnergy'],
    ['2026-03-14,,about 2000,', 'invalidNumber'],
    ['2026-03-14,,2000-2200,', 'invalidNumber'],
    ['2026-03-14,,-300,', 'nutrientOutOfRange'],
    ['2026-03-14,,215000,', 'nutrientOutOfRange'],
    ['2026-03-14,824,,', 'weightOutOfRange'],
    ['2026-03-14,12 st 13,,', 'unknownWeightUnit'],
    ['2026-03-14,82,4,2000,', 'extraCells'],
    ['2026-03-14,,21', 'truncated'],
  ])('reports %j as %s', (row, reason) => {
    const file = parseOrThrow(`Date,Weight (kg),Calories,Fat\n2026-03-13,82,2000,70\n${row}`);

    expect(listSkipReasons(file)).toEqual([`3 ${reason}`]);
  });

  it.each(['1', '1.0', 'TRUE'])('skips a row whose Deleted cell is %s', (cell) => {
    const file = parseOrThrow(`Date,Calories,Deleted\n2026-03-13,2000,${cell}`);

    expect(listSkipReasons(file)).toEqual(['2 deleted']);
  });

  it('accounts for every row that is not blank', () => {
    const cell = fc.constantFrom('', 'x', '0', '82.4', '2000', '-1', 'n/a', '2026-03-13', '1e9');
    const row = fc
      .array(cell, { minLength: 1, maxLength: 4 })
      .filter((cells) => cells.some(Boolean));
    fc.assert(
      fc.property(fc.array(row, { minLength: 1 }), (rows) => {
        const file = parseOrThrow(['Date,Weight (kg),Calories', ...rows].join('\n'));
        const origins = [...file.entries, ...file.weighIns].map(({ origin }) => origin);
        const rowNumbers = [...origins, ...file.skippedRows].map(({ rowNumber }) => rowNumber);

        expect(new Set(rowNumbers).size).toBe(rows.length);
      }),
      { seed: 7 },
    );
  });
});

describe('files that cannot be imported', () => {
  it.each([
    ['empty', ' \n'],
    ['zip', 'PK\x03\x04\x14\0\0\0Nutrition-Summary.csv'],
    ['spreadsheet', 'PK\x03\x04\x14\0\0\0[Content_Types].xml'],
    ['utf16', Buffer.from(`\uFEFF${PLAIN_FILE}`, 'utf16le').toString('utf8')],
    ['binary', '\uFFFDPNG\r\n\x1a\n\0\0'],
    ['backup', '{"format":"trendplate-backup","version":1}'],
    ['noHeader', '2026-03-13,82.4\n2026-03-14,82.1'],
    ['noValueColumn', 'Date,Steps\n2026-03-13,8000'],
    ['noRows', 'Date,Calories\n'],
    ['unclosedQuote', 'Date,Food,Calories\n2026-03-13,"Rice,200\n2026-03-14,Tea,2'],
  ])('reports %s', (problem, text) => {
    expect(parseImportFile(text)).toMatchObject({ status: 'failed', problem });
  });

  it('flags names that were not saved as UTF-8', () => {
    const text = Buffer.from('Date,Food,Calories\n2026-03-13,Pâté,120', 'latin1').toString('utf8');

    expect(parseOrThrow(text).hasDamagedNames).toBe(true);
  });
});

describe('parseImportFileAsync', () => {
  it('lets a timer run before it finishes a long file', async () => {
    const text = `Date,Calories\n${'2026-03-13,20\n'.repeat(1000)}`;
    const onTimeout = jest.fn();
    setTimeout(onTimeout);

    const result = await parseImportFileAsync(text, {});

    expect(onTimeout).toHaveBeenCalled();
    expect(result).toEqual(parseImportFile(text));
  });
});
