import { parseImportFile } from '../../../src/services/import/parseImportFile';
import { listSkipReasons, parseOrThrow, readFixture } from '../../support/importFiles';
import { runInTimeZone } from '../../support/runInTimeZone';

const parseFixture = (name: string) => parseOrThrow(readFixture(name), { weightUnit: 'lb' });

describe('export files of other apps', () => {
  it.each([
    ['myFitnessPalNutrition', 'myFitnessPal'],
    ['cronometerServings', 'cronometer'],
    ['cronometerDailySummary', 'cronometer'],
    ['cronometerBiometrics', 'cronometer'],
    ['macroFactor', 'macroFactor'],
    ['loseItFoodLogs', 'loseIt'],
    ['loseItWeekly', 'loseIt'],
    ['loseItWeights', 'loseIt'],
    ['withings', 'withings'],
    ['libra', 'libra'],
    ['spreadsheet', 'spreadsheet'],
  ])('labels %s as %s', (name, source) => {
    expect(parseFixture(name).source).toBe(source);
  });

  it('reads MyFitnessPal meal totals and maps a custom meal to snacks', () => {
    expect(parseFixture('myFitnessPalNutrition').entries).toMatchObject([
      { date: '2026-12-12', meal: 'breakfast', kcal: 420.5, protein: 21.4, carbs: 55.2, fat: 12 },
      { date: '2026-12-12', meal: 'dinner', kcal: 1320, name: null },
      { date: '2026-12-13', meal: 'snacks', kcal: 210, mealName: 'Pre-workout' },
    ]);
  });

  it('reads the MyFitnessPal weight and not the body fat before it', () => {
    expect(parseFixture('myFitnessPalMeasurements').weighIns).toMatchObject([
      { date: '2026-12-12', kg: expect.closeTo(81.74) },
      { date: '2026-12-14', kg: expect.closeTo(81.47) },
    ]);
  });

  it('reads Cronometer amounts and total carbs', () => {
    expect(parseFixture('cronometerServings').entries).toMatchObject([
      { name: 'Eggs, Cooked', quantity: 4, unit: 'serving', servingName: 'medium', carbs: 1.97 },
      { name: 'Crème fraîche', quantity: 30, unit: 'g', basis: 'g', kcal: 87.6 },
      { name: 'Water', quantity: 500, unit: 'ml', kcal: 0 },
    ]);
  });

  it('refuses Cronometer servings without an energy column', () => {
    const text = 'Day,Group,Food Name,Amount\n2026-12-12,Lunch,Rice,100.00 g';

    expect(parseImportFile(text)).toEqual({ status: 'failed', problem: 'noEnergyColumn' });
  });

  it('uses a Cronometer total only on a day without meal rows', () => {
    const file = parseFixture('cronometerDailySummary');

    expect(file.entries.map(({ kcal }) => kcal)).toEqual([500.25, 1400.5, 2100]);
    expect(listSkipReasons(file)).toEqual(['4 dayTotal']);
  });

  it('reads each Cronometer weight in the unit of its row', () => {
    const file = parseOrThrow(readFixture('cronometerBiometrics'));

    expect(file.weighIns.map(({ kg }) => kg)).toEqual([82.4, expect.closeTo(82.1)]);
    expect(listSkipReasons(file)).toEqual(['3 otherMetric']);
  });

  it('reads neither the trend weight nor the targets of MacroFactor', () => {
    const file = parseFixture('macroFactor');

    expect(file.weighIns).toMatchObject([{ date: '2026-12-12', kg: expect.closeTo(81.74) }]);
    expect(file.entries.map(({ kcal }) => kcal)).toEqual([2150, 1980]);
  });

  it('reads the Lose It spellings of a thousand and of a missing macro', () => {
    expect(parseFixture('loseItFoodLogs').entries).toMatchObject([
      { name: 'Pizza', kcal: 1150, quantity: 4, servingName: 'Slices' },
      { name: 'Rice', kcal: 234, quantity: 180, unit: 'g', protein: null },
    ]);
  });

  it.each([
    ['loseItFoodLogs', '3 deleted'],
    ['loseItWeights', '3 deleted'],
    ['loseItWeekly', '3 exercise'],
  ])('skips the row of %s that is no food or weight: %s', (name, expectedReason) => {
    expect(listSkipReasons(parseFixture(name))).toEqual([expectedReason]);
  });

  it('keeps the earliest Withings weigh-in of a day', () => {
    const file = parseFixture('withings');

    expect(file.weighIns.map(({ kg }) => kg)).toEqual([82.1, 82.435]);
    expect(listSkipReasons(file)).toEqual(['2 noValues', '3 laterWeighIn']);
  });

  it('takes the Libra unit from above the header', () => {
    expect(parseFixture('libra').weighIns.map(({ kg }) => kg)).toEqual([82.4, 82.1]);
  });

  it.each([
    ['Pacific/Auckland', '2026-12-13'],
    ['America/Los_Angeles', '2026-12-12'],
  ])('converts a Libra UTC timestamp to the date in %s', async (timeZone, expectedDate) => {
    const file = await runInTimeZone(timeZone, () => parseFixture('libra'));

    expect(file.weighIns[0]?.date).toBe(expectedDate);
  });
});
