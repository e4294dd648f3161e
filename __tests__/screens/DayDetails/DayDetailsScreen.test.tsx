import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../support/builders';
import { openScreen } from '../../support/renderApp';
import { renderDiary } from '../../support/renderDiary';

it('says for how many foods a nutrient is known', async () => {
  await renderDiary({ diaryEntry: [buildEntry({ fibre: 4, sugar: null }), buildEntry()] });
  await openScreen('DayDetails', { date: '2027-01-14' });
  expect(await screen.findByText('Known for 1 of 2 foods')).toBeOnTheScreen();
});
