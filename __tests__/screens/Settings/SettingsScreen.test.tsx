import { screen } from '@testing-library/react-native';

import { chooseOption, pressButton } from '../../support/pressControls';
import { createOnboardedServices, openTab, renderApp } from '../../support/renderApp';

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
