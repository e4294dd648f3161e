import { screen } from '@testing-library/react-native';

import { buildWeighIn } from '../../support/builders';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { storeRecords } from '../../support/storedRecords';
import { chooseOption, fillField, pressButton } from '../../support/userActions';

async function openEditor(weighIns: { date: string; kg: number }[] = []) {
  const services = await createOnboardedServices();
  await storeRecords(services, 'weighIn', weighIns.map(buildWeighIn));
  await renderApp(services);
  await openScreen('Targets');
  await pressButton('Change targets');
}

describe('the Targets screens', () => {
  it('moves the previous set to the history after a change', async () => {
    await openEditor();
    await chooseOption('Preset');
    await chooseOption(/High protein/);
    await fillField('Calories a day', '1800');

    await pressButton('Save targets');

    expect(await screen.findByText('1 Jan 2027 to 13 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('180 g')).toBeOnTheScreen();
  });

  it('suggests from the trend weight, not the latest weigh-in', async () => {
    await openEditor([
      { date: '2027-01-13', kg: 80 },
      { date: '2027-01-14', kg: 90 },
    ]);

    await chooseOption('Suggested');

    expect(await screen.findByText('146 g')).toBeOnTheScreen();
  });

  it('asks for a weigh-in when a suggestion has no weight', async () => {
    await openEditor();

    await chooseOption('Suggested');

    expect(await screen.findByRole('button', { name: 'Add a weigh-in' })).toBeOnTheScreen();
  });

  it('shows an error for a blank macro', async () => {
    await openEditor();
    await chooseOption('Custom');
    await fillField('Fat', '');

    await pressButton('Save targets');

    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
  });

  it('closes without a question when only the tab has changed', async () => {
    await openEditor();
    await chooseOption('Preset');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});
