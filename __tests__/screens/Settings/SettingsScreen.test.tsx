import { screen } from '@testing-library/react-native';

import { writeLocalValue } from '../../../src/db/repositories/localValues';
import { INITIAL_SYNC_STATE, PAUSE, SYNC_STATE } from '../../../src/services/sync/syncState';
import { createOnboardedServices, openTab, renderApp } from '../../support/renderApp';
import { chooseOption, pressButton } from '../../support/userActions';

async function openSettings(store: 'free' | 'pro' | 'expired' = 'free') {
  const services = await createOnboardedServices({ store });
  await renderApp(services);
  await openTab('Settings');
  return services;
}

describe('the Settings tab', () => {
  it.each([
    ['pro', 'Active until 14 Jan 2028'],
    ['expired', 'Ended on 13 Jan 2027'],
  ] as const)('shows the subscription in store mode %s', async (store, expectedText) => {
    await openSettings(store);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says on the Account row that backup is paused', async () => {
    const services = await createOnboardedServices({ apiUrl: 'http://api.invalid' });
    const owner = { userId: 'user', email: 'sam@example.com' };
    const state = { ...INITIAL_SYNC_STATE, ...PAUSE, owner, session: { ...owner, id: 'session' } };
    await services.database.write((transaction) => writeLocalValue(transaction, SYNC_STATE, state));
    await renderApp(services);

    await openTab('Settings');

    expect(await screen.findByText('Backup is paused')).toBeOnTheScreen();
  });

  it.each(['Dark', 'lb and ft'])('selects the option "%s"', async (name) => {
    await openSettings();

    await chooseOption(name);

    expect(await screen.findByRole('radio', { name, checked: true })).toBeOnTheScreen();
  });

  it.each([
    ['Privacy', 'Deleting your data'],
    ['Health note', 'Not medical advice'],
    ['Terms', 'Payment and renewal'],
  ])('opens the page "%s"', async (title, expectedHeading) => {
    await openSettings();

    await pressButton(title);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it("opens a credit's link from About", async () => {
    const services = await openSettings();
    await pressButton('About');

    await pressButton(/Open Database License/);

    expect(services.links.openedUrls).toEqual(['https://opendatacommons.org/licenses/odbl/1-0/']);
  });
});
