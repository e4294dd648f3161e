import { findTargetSetForDate, listTargetSets } from '../../../src/db/repositories/targetSets';
import { buildTargetSet } from '../../support/builders';
import { createSeededDatabase } from '../../support/createSeededDatabase';

const TARGET_SETS = [
  buildTargetSet({
    kcal: 1900,
    effectiveFrom: '2027-01-15',
    createdAt: '2027-01-15T08:00:00.000Z',
  }),
  buildTargetSet({
    kcal: 2000,
    effectiveFrom: '2027-01-04',
    createdAt: '2027-01-04T08:00:00.000Z',
  }),
  buildTargetSet({
    kcal: 1800,
    effectiveFrom: '2027-01-15',
    createdAt: '2027-01-15T09:00:00.000Z',
  }),
];

it.each([
  ['the old set on the Thursday before a change', '2027-01-14', 2000],
  ['the last set created on the Friday of the change', '2027-01-15', 1800],
  ['the newest set for a future date', '2027-02-01', 1800],
  ['the first set for a date before any was effective', '2026-12-01', 2000],
])('finds %s', async (_, date, expectedKcal) => {
  const database = await createSeededDatabase('targetSet', TARGET_SETS);

  const targetSet = await database.read((connection) => findTargetSetForDate(connection, date));

  expect(targetSet?.kcal).toBe(expectedKcal);
});

it('finds no set before onboarding', async () => {
  const database = await createSeededDatabase('targetSet', []);

  expect(
    await database.read((connection) => findTargetSetForDate(connection, '2027-01-14')),
  ).toBeNull();
});

it('lists the newest set first', async () => {
  const database = await createSeededDatabase('targetSet', TARGET_SETS);

  const targetSets = await database.read(listTargetSets);

  expect(targetSets.map(({ kcal }) => kcal)).toEqual([1800, 1900, 2000]);
});
