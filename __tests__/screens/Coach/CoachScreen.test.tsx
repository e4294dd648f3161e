import { act, screen, waitFor } from '@testing-library/react-native';

import { findSuggestion } from '../../../src/db/repositories/coach';
import { buildEntry } from '../../support/builders';
import { createCoachServices, refreshCoach, seedFlatDays } from '../../support/coachData';
import { openTab, renderApp } from '../../support/renderApp';
import { storeRecords } from '../../support/storedRecords';
import { pressButton } from '../../support/userActions';

const waitForBadgeRemoval = () =>
  waitFor(() => expect(screen.queryByText('1', { includeHiddenElements: true })).toBeNull());

async function openCoachTab(dayCount: number, kcal = 2000, options = {}) {
  const services = await createCoachServices(options);
  await seedFlatDays(services, dayCount, kcal);
  await renderApp(services);
  await openTab('Coach');
  return services;
}

describe('the Coach tab', () => {
  it('shows its badge and stores the suggestion without being opened', async () => {
    const services = await createCoachServices();
    await renderApp(services);
    await act(() => seedFlatDays(services, 21));
    expect(await screen.findByText('1', { includeHiddenElements: true })).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await services.database.read(findSuggestion)).toMatchObject({ status: 'pending' }),
    );
  });

  it('changes from what is missing to a suggestion when the 14th day arrives', async () => {
    const services = await openCoachTab(13);
    expect(await screen.findByText('Log 1 more full day.')).toBeOnTheScreen();
    expect(screen.getByText('Starting guess')).toBeOnTheScreen();

    const entry = buildEntry({ date: '2026-12-31', kcal: 2000 });
    await act(() => storeRecords(services, 'diaryEntry', [entry]));

    expect(await screen.findByText('New targets suggested')).toBeOnTheScreen();
    expect(screen.getByText('You burn about')).toBeOnTheScreen();
    expect(screen.getByText('Enough data')).toBeOnTheScreen();
  });

  it('stops asking for a day once today is complete', async () => {
    const services = await openCoachTab(13);
    await act(() => storeRecords(services, 'diaryEntry', [buildEntry({ kcal: 800 })]));
    expect(await screen.findByText('Today’s food counts from tomorrow morning.')).toBeOnTheScreen();
    expect(screen.queryByText('Log 1 more full day.')).toBeNull();
  });

  it('applies an accepted suggestion', async () => {
    await openCoachTab(21, 2000, { store: 'pro' });
    await screen.findByText('440 kcal less a day, to lose 0.4 kg a week.');
    await pressButton(/^Accept$/);
    expect(await screen.findByText(/^Your target is 1,560 kcal a day/)).toBeOnTheScreen();
    await waitForBadgeRemoval();
  });

  it('keeps the target when the suggestion is dismissed', async () => {
    await openCoachTab(21);
    await pressButton('Dismiss');
    expect(await screen.findByText(/^Your target stays at 2,000 kcal/)).toBeOnTheScreen();
    await waitForBadgeRemoval();
  });

  it.each([
    ['on target', 2440, 'Your target still fits'],
    ['at the floor', 1500, /never suggests less than 1,200 kcal/],
    ['estimated implausibly low', 900, /far from what’s usual for your size/],
  ])('says when the user is %s', async (_, kcal, expectedText) => {
    await openCoachTab(21, kcal);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says when a suggestion has expired', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 21);
    await refreshCoach(services);
    services.clock.advanceDays(14);
    await renderApp(services);
    await openTab('Coach');
    expect(await screen.findByText('Your last suggestion expired')).toBeOnTheScreen();
  });

  it('excludes a low day that the user marks incomplete', async () => {
    const services = await openCoachTab(20);
    const entry = buildEntry({ date: '2026-12-24', kcal: 950 });
    await act(() => storeRecords(services, 'diaryEntry', [entry]));
    await screen.findByText('1,950');
    await pressButton(/^Incomplete/);
    expect(await screen.findByText('20 · needs 14')).toBeOnTheScreen();
  });

  it("explains the estimate with the user's own numbers", async () => {
    await openCoachTab(21);
    await pressButton('How this was worked out');
    expect(await screen.findByText('21 full days, 24 Dec to 13 Jan')).toBeOnTheScreen();
    expect(screen.getByText('−440 kcal')).toBeOnTheScreen();
  });
});
