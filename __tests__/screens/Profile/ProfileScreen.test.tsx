import { screen } from '@testing-library/react-native';

import type { UnitSystem } from '../../../src/domain/units';
import { updateSettings } from '../../../src/services/settings/settings';
import { buildProfile, buildWeighIn } from '../../support/builders';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';
import { chooseOption, fillField, pressButton } from '../../support/userActions';

async function openProfile(unitSystem: UnitSystem = 'metric') {
  const services = await createOnboardedServices();
  await storeRecords(services, 'profile', [buildProfile({ heightCm: 176.55 })]);
  await storeRecords(services, 'weighIn', [buildWeighIn({ date: '2027-01-14', kg: 80 })]);
  await updateSettings(services, { unitSystem });
  await renderApp(services);
  await openScreen('Profile');
  return services;
}

describe('the Profile screen', () => {
  it.each([
    ['metric', 'About 0.8 kg a week'],
    ['imperial', 'About 1.8 lb a week'],
  ] as const)('shows the weekly rate as a %s weight', async (unitSystem, expectedText) => {
    await openProfile(unitSystem);

    await chooseOption('1%');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['metric', 'imperial'] as const)('keeps an unedited %s height', async (unitSystem) => {
    const services = await openProfile(unitSystem);
    await chooseOption('1%');

    await pressButton('Save');

    expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'profile')).toMatchObject([
      { heightCm: 176.55, goalRatePctPerWeek: 1 },
    ]);
  });

  it('saves an edited height in inches as cm', async () => {
    const services = await openProfile('imperial');
    await fillField('Height in inches', '0');

    await pressButton('Save');
    await pressButton('Keep my targets');

    expect(await listStoredRecords(services, 'profile')).toMatchObject([{ heightCm: 152.4 }]);
  });

  it('offers targets for the new goal and leaves the current ones unchanged', async () => {
    const services = await openProfile();
    await chooseOption(/Maintain weight/);

    await pressButton('Save');
    await pressButton('Review targets');

    expect(await screen.findByText('2,370')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'targetSet')).toMatchObject([{ kcal: 2100 }]);
  });

  it('asks before discarding an edit', async () => {
    await openProfile();
    await fillField('Birth year', '1985');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
