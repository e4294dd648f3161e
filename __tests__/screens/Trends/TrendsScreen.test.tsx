import { screen } from '@testing-library/react-native';

import { createCoachServices, seedFlatDays } from '../../support/coachData';
import { openScreen, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

describe('Trends', () => {
  async function openTrends() {
    const services = await createCoachServices();
    await seedFlatDays(services, 4, 2100);
    await renderApp(services);
    await openScreen('Trends');
  }

  it('averages four logged days and three blank ones over the four', async () => {
    await openTrends();
    expect(await screen.findByText('4 of 7 days · target 2,000 kcal')).toBeOnTheScreen();
    expect(screen.getByText('2,100')).toBeOnTheScreen();
  });

  it('has an empty state for a period without entries', async () => {
    await openTrends();
    await pressButton('Earlier');
    expect(await screen.findByText('Nothing logged in this period')).toBeOnTheScreen();
  });
});
