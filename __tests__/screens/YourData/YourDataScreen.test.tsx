import { screen } from '@testing-library/react-native';

import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { listStoredRecords } from '../../support/storedRecords';
import { pressButton } from '../../support/userActions';

async function openYourData() {
  const services = await createOnboardedServices();
  await renderApp(services);
  await openScreen('YourData');
  return services;
}

describe('the Your data screen', () => {
  it('says that there is nothing to export', async () => {
    await openYourData();

    await pressButton(/Weight and trend/);

    expect(await screen.findByText('You have no weigh-ins yet')).toBeOnTheScreen();
  });

  it('lets the user cancel after the backup that precedes an erase', async () => {
    const services = await openYourData();
    await pressButton('Erase all data on this phone');

    await pressButton('Back up first');
    await pressButton('Cancel');

    expect(services.files.sharedFiles).toMatchObject([
      { name: 'trendplate-backup-2027-01-14.json' },
    ]);
    expect(await listStoredRecords(services, 'profile')).toHaveLength(1);
  });

  it('erases after the confirmation', async () => {
    const services = await openYourData();
    await pressButton('Erase all data on this phone');

    await pressButton('Erase everything');

    expect(await screen.findByText('All data erased')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'profile')).toEqual([]);
  });
});
