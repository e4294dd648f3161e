import { screen } from '@testing-library/react-native';

import { createBackupText } from '../../../src/services/backup/createBackup';
import { buildEntry } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { storeRecords } from '../../support/storedRecords';
import { pressButton } from '../../support/userActions';

describe('the restore screen', () => {
  async function openBackup(text: string) {
    const services = await createTestServices();
    services.files.queueFile('backup.json', text);
    await renderApp(services);
    await openScreen('Restore');
    await pressButton('Choose a backup file');
    return services;
  }

  it('shows Today after a restore from onboarding', async () => {
    const source = await createOnboardedServices();
    await storeRecords(source, 'diaryEntry', [buildEntry({ name: 'Lentil stew' })]);
    await openBackup(await createBackupText(source));
    await screen.findByText('Diary entries');

    await pressButton('Restore');

    expect(await screen.findByText('Lentil stew')).toBeOnTheScreen();
  });

  it('explains a file from a newer version', async () => {
    await openBackup('{"format":"trendplate-backup","version":2}');

    expect(await screen.findByText(/newer version of Trendplate/)).toBeOnTheScreen();
  });
});
