import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildWeighIn } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { renderApp } from '../../support/renderApp';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';
import { chooseOption, fillField, pressButton } from '../../support/userActions';

async function advanceToActivityStep(weight = '80') {
  const services = await createTestServices();
  await renderApp(services);
  await pressButton('Get started');
  await chooseOption('Male');
  await fillField('Birth year', '1990');
  await fillField('Height', '180');
  await fillField('Current weight', weight);
  await pressButton('Continue');
  return services;
}

async function advanceToTargetsStep() {
  const services = await advanceToActivityStep();
  await chooseOption(/Lightly active/);
  await pressButton('Continue');
  await chooseOption(/Lose weight/);
  await pressButton('Continue');
  return services;
}

describe('the Onboarding screen', () => {
  it('offers no sign-in in a build without a server', async () => {
    await renderApp(await createTestServices({ apiUrl: null }));

    expect(await screen.findByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
    expect(screen.queryByText('I already have an account')).toBeNull();
  });

  it('prefills the weight from the latest imported weigh-in', async () => {
    const services = await createTestServices();
    await storeRecords(services, 'weighIn', [buildWeighIn({ date: '2027-01-10', kg: 72.4 })]);
    await renderApp(services);

    await pressButton('Get started');

    expect(await screen.findByLabelText('Current weight')).toHaveDisplayValue('72.4');
  });

  it('shows an error for an invalid weight', async () => {
    await advanceToActivityStep('19');

    expect(await screen.findByText('Enter 20 or more.')).toBeOnTheScreen();
  });

  it('cautions against losing weight under BMI 18.5', async () => {
    await advanceToActivityStep('55');
    await chooseOption(/Lightly active/);
    await pressButton('Continue');

    await chooseOption(/Lose weight/);

    expect(await screen.findByText(/below the healthy range/)).toBeOnTheScreen();
  });

  it('keeps the answers after Back', async () => {
    await advanceToActivityStep();

    await pressButton('Back');

    expect(await screen.findByLabelText('Current weight')).toHaveDisplayValue('80');
  });

  if (Platform.OS === 'android') {
    it("returns to the previous step on Android's back gesture", async () => {
      await advanceToActivityStep();

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
    });
  }

  it("updates the preset's unedited kcal after a change of goal", async () => {
    await advanceToTargetsStep();
    await chooseOption('Preset');

    await pressButton('Back');
    await chooseOption(/Maintain weight/);
    await pressButton('Continue');

    expect(await screen.findByLabelText('Calories a day')).toHaveDisplayValue('2400');
  });

  it("keeps the preset's edited kcal after a change of goal", async () => {
    await advanceToTargetsStep();
    await chooseOption('Preset');
    await fillField('Calories a day', '1950');

    await pressButton('Back');
    await chooseOption(/Maintain weight/);
    await pressButton('Continue');

    expect(await screen.findByLabelText('Calories a day')).toHaveDisplayValue('1950');
  });

  it('warns about custom targets under 1,200 kcal and still saves them', async () => {
    const services = await advanceToTargetsStep();
    await chooseOption('Custom');

    await fillField('Calories a day', '1100');
    expect(await screen.findByText(/too little for most adults/)).toBeOnTheScreen();
    await pressButton('Start my diary');

    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'targetSet')).toMatchObject([
      { kcal: 1100, origin: 'custom' },
    ]);
  });
});
