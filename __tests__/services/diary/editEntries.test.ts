import { saveRecords } from '../../../src/db/recordWrites';
import { listEntriesByDate } from '../../../src/db/repositories/diaryEntries';
import {
  addQuickEntry,
  copyEntries,
  deleteEntries,
  updateEntries,
} from '../../../src/services/diary/editEntries';
import { buildEntry } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';

const YESTERDAY = '2027-01-13';
const TODAY = '2027-01-14';
const TOMORROW = '2027-01-15';

async function createDiary(entries) {
  const services = await createTestServices();
  await services.database.write((transaction) => saveRecords(transaction, 'diaryEntry', entries));
  const readEntries = (date) =>
    services.database.read((connection) => listEntriesByDate(connection, date));
  return { services, readEntries };
}

describe('addQuickEntry', () => {
  it('stores blank macros as unknown', async () => {
    const { services, readEntries } = await createDiary([]);
    const values = { name: 'Quick add', kcal: 350, protein: 20, carbs: null, fat: null };
    await addQuickEntry(services, values, { date: TODAY, meal: 'snacks' });
    expect(await readEntries(TODAY)).toMatchObject([values]);
  });
});

describe('copyEntries', () => {
  it('leaves the original in place', async () => {
    const entry = buildEntry({ date: YESTERDAY });
    const { services, readEntries } = await createDiary([entry]);
    await copyEntries(services, [entry], TODAY);
    expect(await readEntries(YESTERDAY)).toEqual([entry]);
  });

  it.each([
    [TODAY, 'eaten'],
    [TOMORROW, 'planned'],
  ])('makes a copy on %s %s', async (date, status) => {
    const entry = buildEntry({ date: YESTERDAY });
    const { services, readEntries } = await createDiary([entry]);
    await copyEntries(services, [entry], date);
    expect(await readEntries(date)).toMatchObject([{ kcal: entry.kcal, status }]);
  });

  it('keeps the estimate flag', async () => {
    const entry = buildEntry({ isEstimate: true });
    const { services, readEntries } = await createDiary([entry]);
    await copyEntries(services, [entry], YESTERDAY);
    expect(await readEntries(YESTERDAY)).toMatchObject([{ isEstimate: true }]);
  });
});

describe('updateEntries', () => {
  it('makes an entry planned when it moves to a future date', async () => {
    const entry = buildEntry();
    const { services, readEntries } = await createDiary([entry]);
    await updateEntries(services, [entry], { date: TOMORROW });
    expect(await readEntries(TOMORROW)).toMatchObject([{ id: entry.id, status: 'planned' }]);
  });

  it('keeps a future entry eaten when only its meal changes', async () => {
    const entry = buildEntry({ date: TOMORROW, status: 'eaten' });
    const { services, readEntries } = await createDiary([entry]);
    await updateEntries(services, [entry], { date: TOMORROW, meal: 'dinner' });
    expect(await readEntries(TOMORROW)).toMatchObject([{ meal: 'dinner', status: 'eaten' }]);
  });

  it('reports no entry when the changes are already applied', async () => {
    const entry = buildEntry({ status: 'planned' });
    const { services } = await createDiary([entry]);
    await updateEntries(services, [entry], { status: 'eaten' });
    const { entries } = await updateEntries(services, [entry], { status: 'eaten' });
    expect(entries).toEqual([]);
  });

  it('restores the date and the status on undo', async () => {
    const entry = buildEntry();
    const { services, readEntries } = await createDiary([entry]);
    const { undo } = await updateEntries(services, [entry], { date: TOMORROW });
    await undo();
    expect(await readEntries(TODAY)).toEqual([entry]);
  });
});

describe('deleteEntries', () => {
  it('deletes only the given entries', async () => {
    const [deletedEntry, keptEntry] = [buildEntry(), buildEntry()];
    const { services, readEntries } = await createDiary([deletedEntry, keptEntry]);
    await deleteEntries(services, [deletedEntry]);
    expect(await readEntries(TODAY)).toEqual([keptEntry]);
  });

  it('restores the same entry on undo', async () => {
    const entry = buildEntry();
    const { services, readEntries } = await createDiary([entry]);
    const { undo } = await deleteEntries(services, [entry]);
    await undo();
    expect(await readEntries(TODAY)).toEqual([entry]);
  });
});
