import { act, fireEvent, screen } from '@testing-library/react-native';

import { findLatestWeighIn } from '../../../src/db/repositories/weighIns';
import { updateSettings } from '../../../src/services/settings/settings';
import { buildWeighIn } from '../../support/builders';
import { createCoachServices, seedFlatDays } from '../../support/coachData';
import { openTab, renderApp } from '../../support/renderApp';
import { storeRecords } from '../../support/storedRecords';
import { pressButton } from '../../support/userActions';

const findWeightField = () => screen.findByDisplayValue(/.*/);
const readLatestWeighIn = (services) => act(() => services.database.read(findLatestWeighIn));

async function openWeightTab(services) {
  await renderApp(services);
  await openTab('Weight');
}

async function addWeighIn(text: string) {
  await pressButton('Add weigh-in');
  fireEvent.changeText(await findWeightField(), text);
  await pressButton('Save');
}

describe('the Weight tab', () => {
  it('saves "72,4" as 72.4 kg', async () => {
    await openWeightTab(await createCoachServices());
    expect(await screen.findByText('No weigh-ins yet')).toBeOnTheScreen();
    await addWeighIn('72,4');
    expect(await screen.findByText('72.4 kg')).toBeOnTheScreen();
  });

  it('shows 180.2 lb again when the weigh-in is reopened', async () => {
    const services = await createCoachServices();
    await updateSettings(services, { unitSystem: 'imperial' });
    await openWeightTab(services);
    await addWeighIn('180.2');
    fireEvent.press(await screen.findByText('180.2 lb'));
    expect(await screen.findByDisplayValue('180.2')).toBeOnTheScreen();
  });

  it('keeps the exact weight when only the date is changed', async () => {
    const services = await createCoachServices();
    await storeRecords(services, 'weighIn', [buildWeighIn({ kg: 81.737 })]);
    await openWeightTab(services);
    fireEvent.press(await screen.findByText('81.7 kg'));
    await pressButton('Date: Today');
    act(() => services.DatePicker.pickDate('2027-01-13'));
    await pressButton('Save');

    await screen.findByRole('button', { name: /^Yesterday/ });
    expect(await readLatestWeighIn(services)).toMatchObject({ date: '2027-01-13', kg: 81.737 });
  });

  it('shows the error for a weight out of range', async () => {
    await openWeightTab(await createCoachServices());
    await addWeighIn('401');
    expect(await screen.findByText('Enter 400 or less.')).toBeOnTheScreen();
  });

  it('keeps the typed text and saves nothing when an unusual weight is not confirmed', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 3);
    await openWeightTab(services);
    await addWeighIn('58');
    await pressButton('Change it');

    expect(await screen.findByDisplayValue('58')).toBeOnTheScreen();
    expect((await readLatestWeighIn(services)).kg).toBe(80);
  });

  it('restores a deleted weigh-in with Undo', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 1);
    await openWeightTab(services);
    fireEvent.press(await screen.findByText('80.0 kg'));
    await pressButton('Delete weigh-in');
    await screen.findByText('No weigh-ins yet');
    await pressButton('Undo');
    expect(await screen.findByText('80.0 kg')).toBeOnTheScreen();
  });

  it('reads the previous day with an accessibility action', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 3);
    await openWeightTab(services);
    const chart = await screen.findByRole('adjustable', { name: /with 3 weigh-ins/ });
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(chart).toHaveAccessibilityValue({ text: /^Yesterday · 80\.0\skg/ });
  });

  it('lists earlier weigh-ins on their own screen', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 8);
    await openWeightTab(services);
    await pressButton('All weigh-ins');
    expect(await screen.findByText('Thu 7 Jan')).toBeOnTheScreen();
  });

  it('sets a goal weight', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 10);
    await openWeightTab(services);
    await pressButton(/Set a goal weight/);
    fireEvent.changeText(await findWeightField(), '75');
    await pressButton('Save');
    expect(await screen.findByText('Goal 75.0 kg')).toBeOnTheScreen();
  });
});
