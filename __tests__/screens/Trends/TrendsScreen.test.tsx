import { screen } from '@testing-library/react-native';

import { createCoachServices, seedFlatDays } from '../../support/coachData';
import { openScreen, renderApp } from '../../support/renderApp';
import { chooseOption, pressButton } from '../../support/userActions';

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

  it.each([
    ['Week', /^\D*8\D* – .*2027$/],
    ['Month', /2026 – .*2027$/],
  ])('shows the start year only when it differs from the end year: %s', async (period, range) => {
    await openTrends();
    await chooseOption(period);
    expect(await screen.findByText(range)).toBeOnTheScreen();
  });

  it('has an empty state for a period without entries', async () => {
    await openTrends();
    await pressButton('Earlier');
    expect(await screen.findByText('Nothing logged in this period')).toBeOnTheScreen();
  });
});
