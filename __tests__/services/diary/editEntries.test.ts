import {
  addQuickEntry,
  copyEntries,
  deleteEntries,
  updateEntries,
} from '../../../src/services/diary/editEntries';
import { buildEntry, TODAY } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { listStoredEntries, storeRecords } from '../../support/storedRecords';

const YESTERDAY = '2027-01-13';
const TOMORROW = '2027-01-15';

async function createDiary(entries) {
  const services = await createTestServices();
  await storeRecords(services, 'diaryEntry', entries);
  return services;
}

describe('addQuickEntry', () => {
  it('stores blank macros as unknown', async () => {
    const services = await createDiary([]);
    const values = { name: 'Quick add', kcal: 350, protein: 20, carbs: null, fat: null };
    await addQuickEntry(services, values, { date: TODAY, meal: 'snacks' });
    expect(await listStoredEntries(services, TODAY)).toMatchObject([values]);
  });
});

describe('copyEntries', () => {
  it('leaves the original in place', async () => {
    const entry = buildEntry({ date: YESTERDAY });
    const services = await createDiary([entry]);
    await copyEntries(services, [entry], TODAY);
    expect(await listStoredEntries(services, YESTERDAY)).toEqual([entry]);
  });

  it.each([
    [TODAY, 'eaten'],
    [TOMORROW, 'planned'],
  ])('makes a copy on %s %s', async (date, status) => {
    const entry = buildEntry({ date: YESTERDAY });
    const services = await createDiary([entry]);
    await copyEntries(services, [entry], date);
    expect(await listStoredEntries(services, date)).toMatchObject([{ kcal: entry.kcal, status }]);
  });

  it('keeps the estimate flag', async () => {
    const entry = buildEntry({ isEstimate: true });
    const services = await createDiary([entry]);
    await copyEntries(services, [entry], YESTERDAY);
    expect(await listStoredEntries(services, YESTERDAY)).toMatchObject([{ isEstimate: true }]);
  });
});

describe('updateEntries', () => {
  it('makes an entry planned when it moves to a future date', async () => {
    const entry = buildEntry();
    const services = await createDiary([entry]);
    await updateEntries(services, [entry], { date: TOMORROW });
    expect(await listStoredEntries(services, TOMORROW)).toMatchObject([
      { id: entry.id, status: 'planned' },
    ]);
  });

  it('keeps a future entry eaten when only its meal changes', async () => {
    const entry = buildEntry({ date: TOMORROW, status: 'eaten' });
    const services = await createDiary([entry]);
    await updateEntries(services, [entry], { date: TOMORROW, meal: 'dinner' });
    expect(await listStoredEntries(services, TOMORROW)).toMatchObject([
      { meal: 'dinner', status: 'eaten' },
    ]);
  });

  it('reports no entry when the changes are already applied', async () => {
    const entry = buildEntry({ status: 'planned' });
    const services = await createDiary([entry]);
    await updateEntries(services, [entry], { status: 'eaten' });
    const { entries } = await updateEntries(services, [entry], { status: 'eaten' });
    expect(entries).toEqual([]);
  });

  it('restores the date and the status on undo', async () => {
    const entry = buildEntry();
    const services = await createDiary([entry]);
    const { undo } = await updateEntries(services, [entry], { date: TOMORROW });
    await undo();
    expect(await listStoredEntries(services, TODAY)).toEqual([entry]);
  });
});

describe('deleteEntries', () => {
  it('deletes only the given entries', async () => {
    const [deletedEntry, keptEntry] = [buildEntry(), buildEntry()];
    const services = await createDiary([deletedEntry, keptEntry]);
    await deleteEntries(services, [deletedEntry]);
    expect(await listStoredEntries(services, TODAY)).toEqual([keptEntry]);
  });

  it('restores the same entry on undo', async () => {
    const entry = buildEntry();
    const services = await createDiary([entry]);
    const { undo } = await deleteEntries(services, [entry]);
    await undo();
    expect(await listStoredEntries(services, TODAY)).toEqual([entry]);
  });
});
