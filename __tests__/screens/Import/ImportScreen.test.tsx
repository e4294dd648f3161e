import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../support/builders';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';
import { chooseOption, pressButton } from '../../support/userActions';

async function openFile(name: string, text: string, existingEntries = [buildEntry()]) {
  const services = await createOnboardedServices();
  await storeRecords(services, 'diaryEntry', existingEntries);
  services.files.queueFile(name, text);
  await renderApp(services);
  await openScreen('Import');
  await pressButton('Choose a CSV file');
  return services;
}

describe('the import screen', () => {
  it('imports with the date order and the weight unit that the user picks', async () => {
    const services = await openFile('weights.csv', 'Date,Weight\n01/02/2026,180.2');

    await chooseOption(/Month first/);
    await pressButton('Continue');
    await chooseOption(/Pounds/);
    await pressButton('Continue');
    await pressButton('Import');

    expect(await screen.findByText('Your history is in')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'weighIn')).toMatchObject([
      { date: '2026-01-02', kg: expect.closeTo(81.74) },
    ]);
  });

  it('lists a skipped row with its number and reason', async () => {
    await openFile('diary.csv', 'Date,Calories\n2027-01-10,2000\n2027-01-11,lots');

    expect(await screen.findByText('A number can’t be read')).toBeOnTheScreen();
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
  });

  it('offers no import for a day that has food until the user picks a policy', async () => {
    await openFile('diary.csv', 'Date,Calories\n2027-01-14,2000');
    expect(await screen.findByText('This day already has food')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).not.toBeOnTheScreen();

    await chooseOption(/Replace/);

    expect(await screen.findByText(/1 of your entries is removed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  });

  it('undoes an import after a confirmation', async () => {
    const services = await openFile('diary.csv', 'Date,Calories\n2027-01-10,2000', []);
    await pressButton('Import');

    await pressButton('Undo import');
    await pressButton('Undo it');

    expect(await screen.findByText('Import undone')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'diaryEntry')).toEqual([]);
  });

  it('says which CSV file to take from a zip file', async () => {
    await openFile('export.zip', '');

    expect(await screen.findByText(/Unzip it in your Files app/)).toBeOnTheScreen();
  });
});
