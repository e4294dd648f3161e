import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { Card } from '../../../src/components/base/Card';
import { ProgressRing } from '../../../src/components/base/ProgressRing';
import { buildEntry, buildTargetSet } from '../../support/builders';
import { renderDiary } from '../../support/renderDiary';
import { listStoredEntries } from '../../support/storedRecords';
import { pressButton } from '../../support/userActions';

const DEFAULT_RING_SIZE = 136;

function findSummary(eatenKcal) {
  return screen.findByRole('button', { name: new RegExp(`^${eatenKcal} of .* eaten`) });
}

describe('TodayScreen', () => {
  it('shows the empty day', async () => {
    await renderDiary();
    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });

  it('states a planned total apart from the eaten one', async () => {
    await renderDiary({
      diaryEntry: [buildEntry({ kcal: 300 }), buildEntry({ kcal: 500, status: 'planned' })],
    });
    expect(within(await findSummary('300')).getByText('500 kcal planned')).toBeOnTheScreen();
  });

  it('states a macro that no entry has as unknown', async () => {
    await renderDiary({ diaryEntry: [buildEntry({ protein: null })] });
    expect(await findSummary('200')).toHaveAccessibleName(/Protein unknown of/);
  });

  it('states an exceeded target neutrally', async () => {
    await renderDiary({ diaryEntry: [buildEntry({ kcal: 2220 })] });
    expect(await screen.findByText('120 kcal over')).toBeOnTheScreen();
  });

  it('counts a planned entry once it is marked eaten', async () => {
    await renderDiary({ diaryEntry: [buildEntry({ kcal: 500, status: 'planned' })] });
    await pressButton('Mark eaten: Lentil stew');
    expect(await findSummary('500')).toBeOnTheScreen();
  });

  it('restores a deleted entry on Undo', async () => {
    await renderDiary({ diaryEntry: [buildEntry()] });
    const row = await screen.findByRole('button', { name: /Lentil stew/ });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await screen.findByText('Nothing logged yet');
    await pressButton('Undo');
    expect(await findSummary('200')).toBeOnTheScreen();
  });

  it('repeats only the eaten entries of yesterday’s meal', async () => {
    const services = await renderDiary({
      diaryEntry: [
        buildEntry({ date: '2027-01-13', name: 'Soup' }),
        buildEntry({ date: '2027-01-13', name: 'Cake', status: 'planned' }),
      ],
    });
    await pressButton(/^Same as yesterday/);
    await findSummary('200');
    expect(await listStoredEntries(services)).toMatchObject([
      { name: 'Soup', meal: 'lunch', status: 'eaten' },
    ]);
  });

  it('moves a meal to the picked date', async () => {
    const services = await renderDiary({ diaryEntry: [buildEntry()] });
    await pressButton('Lunch options');
    await pressButton('Move to another day');
    await act(async () => services.DatePicker.pickDate('2027-01-16'));
    await screen.findByText('Nothing logged yet');
    expect(await listStoredEntries(services, '2027-01-16')).toMatchObject([{ status: 'planned' }]);
  });

  it('limits the calendar to 14 days ahead', async () => {
    const services = await renderDiary();
    await pressButton('Today, open calendar');
    expect(services.DatePicker.findProps().maxDate).toBe('2027-01-28');
  });

  it('marks the day incomplete from the day menu', async () => {
    await renderDiary({ diaryEntry: [buildEntry()] });
    await findSummary('200');
    await pressButton('Day options');
    await pressButton('Mark day incomplete');
    expect(await screen.findByText(/^Marked incomplete/)).toBeOnTheScreen();
  });

  it('rolls over to the next day at midnight', async () => {
    const services = await renderDiary({}, { now: '2027-01-14T23:59' });
    services.clock.setNow('2027-01-15T00:00');
    expect(await screen.findByText(/^Friday,? 15 January/)).toBeOnTheScreen();
  });

  it('shows only the last selected day when reads finish out of order', async () => {
    const dates = ['11', '12', '13'].map((day) => `2027-01-${day}`);
    const services = await renderDiary({
      diaryEntry: dates.map((date) => buildEntry({ date, name: `Food of ${date}` })),
    });
    await findSummary('0');
    const { read } = services.database;
    const pendingReads = [];
    services.database.read = (callback) =>
      new Promise((resolve) => pendingReads.push(() => resolve(read(callback))));
    for (const day of ['13', '12', '11']) {
      fireEvent.press(screen.getByRole('tab', { name: new RegExp(`${day} January`) }));
    }
    await act(async () => pendingReads.reverse().forEach((finishRead) => finishRead()));

    await screen.findByText('Food of 2027-01-11');
    expect(screen.queryByText(/^Food of 2027-01-1[23]/)).toBeNull();
  });

  it('opens Add Food for the selected day while that day is still loading', async () => {
    await renderDiary();
    await findSummary('0');
    fireEvent.press(screen.getByRole('tab', { name: /15 January/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Add to Dinner' }));
    expect(await screen.findByText('Plan for Dinner')).toBeOnTheScreen();
  });
});

describe('the summary with 2,888 of 3,150 kcal', () => {
  const window = Dimensions.get('window');
  afterAll(() => Dimensions.set({ window }));

  async function renderSummary(fontScale) {
    Dimensions.set({ window: { ...window, fontScale } });
    await renderDiary({
      diaryEntry: [buildEntry({ kcal: 2888 })],
      targetSet: [buildTargetSet({ kcal: 3150, effectiveFrom: '2027-01-14' })],
    });
    return findSummary('2,888');
  }

  it.each([
    [1, 'row'],
    [2, 'column'],
  ])(
    'at font scale %d lays out the ring and the bars in a %s',
    async (fontScale, expectedDirection) => {
      const card = (await renderSummary(fontScale)).findByType(Card).findByType('View');
      expect(StyleSheet.flatten(card.props.style).flexDirection ?? 'column').toBe(
        expectedDirection,
      );
    },
  );

  it.each(['2,888', 'of 3,150 kcal'])(
    'at font scale 2 scales "%s" no more than the ring',
    async (text) => {
      const summary = await renderSummary(2);
      const ringScale = summary.findByType(ProgressRing).props.size / DEFAULT_RING_SIZE;
      const { props } = within(summary).getByText(text, { includeHiddenElements: true });
      expect(props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
      expect(props.maxFontSizeMultiplier).toBeCloseTo(ringScale);
    },
  );
});
