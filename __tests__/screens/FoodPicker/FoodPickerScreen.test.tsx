import { fireEvent, screen } from '@testing-library/react-native';

import { createScreenCallback } from '../../../src/navigation/screenCallback';
import { buildFood } from '../../support/builders';
import { renderDiary } from '../../support/diaryFixtures';
import { openScreen } from '../../support/renderApp';

it('returns the food that the user picks from the search', async () => {
  const food = buildFood({ name: 'Zorbleberry' });
  const onFood = jest.fn();
  await renderDiary({ food: [food] });
  await openScreen('FoodPicker', { title: 'Pick', onFood: createScreenCallback(onFood) });
  fireEvent.changeText(await screen.findByRole('searchbox'), 'zorble');
  fireEvent.press(await screen.findByRole('button', { name: /Zorbleberry/ }));
  expect(onFood).toHaveBeenCalledWith(food);
});
