import { listSkipReasons, parseOrThrow } from '../../support/importFiles';

function parseDay(...rows: string[]) {
  const dayRows = rows.map((row) => `2026-03-13,${row}`);
  const file = parseOrThrow(['Date,Meal,Food,Notes,Calories', ...dayRows].join('\n'));
  return { kcal: file.entries.map(({ kcal }) => kcal), skipReasons: listSkipReasons(file) };
}

describe('total rows', () => {
  it.each([
    'Ｔｏｔａｌ,,,500',
    ',Grand total,,500',
    ',Total for the day,,500',
    ',,TOTAL,650',
    'Lunch,Lunch total,,500',
    'Lunch subtotal,,,500',
    ',,,501',
  ])('skips %j below the rows that it sums', (totalRow) => {
    expect(parseDay('Lunch,Toast,,200', 'Lunch,Soup,,300', totalRow)).toEqual({
      kcal: [200, 300],
      skipReasons: ['4 dayTotal'],
    });
  });

  it.each(['Dinner,Dinner total,,700', ',,,700', 'Dinner,Yogurt,Total,700'])(
    'keeps %j, which sums no other row',
    (row) => {
      expect(parseDay('Lunch,Toast,,200', row)).toEqual({ kcal: [200, 700], skipReasons: [] });
    },
  );

  it("counts a day's meal totals and not their sum", () => {
    const { kcal } = parseDay('Lunch total,,,500', 'Dinner total,,,700', 'Total,,,1200');

    expect(kcal).toEqual([500, 700]);
  });
});

describe('a second header row', () => {
  const firstTable = 'Date,Weight (kg)\n2026-03-13,82\n\n';

  it.each(['Date,Body fat', 'Date,Weight (lb)', 'Date,Waist,Weight (kg)'])(
    'skips the rows under %j',
    (header) => {
      const file = parseOrThrow(`${firstTable}${header}\n2026-03-14,90`);

      expect(file.weighIns.map(({ kg }) => kg)).toEqual([82]);
      expect(listSkipReasons(file)).toEqual(['4 otherTable', '5 otherTable']);
    },
  );

  it('reads the rows under a repeat of the first header', () => {
    const file = parseOrThrow(
      `${firstTable}Date,Waist\n2026-03-13,90\nDate,Weight (kg)\n2026-04-01,81`,
    );

    expect(file.weighIns.map(({ kg }) => kg)).toEqual([82, 81]);
  });
});

it('replaces a NUL character in a name, where SQLite would end the text', () => {
  const text = `Date,Food,Calories\n${'2026-03-13,Tea,2\n'.repeat(200)}2026-03-14,Rye\0bread,80`;

  expect(parseOrThrow(text).entries.at(-1)?.name).toBe('Rye bread');
});
