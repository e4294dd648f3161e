import { fireEvent, screen } from '@testing-library/react-native';

import { createScreenCallback } from '../../../src/navigation/screenCallback';
import { buildFood } from '../../support/builders';
import { openScreen } from '../../support/renderApp';
import { renderDiary } from '../../support/renderDiary';
import { pressButton } from '../../support/userActions';

it('returns the food that the user picks from the search', async () => {
  const food = buildFood({ name: 'Zorbleberry' });
  const onFood = jest.fn();
  await renderDiary({ food: [food] });
  await openScreen('FoodPicker', { title: 'Pick', onFood: createScreenCallback(onFood) });
  fireEvent.changeText(await screen.findByRole('searchbox'), 'zorble');
  await pressButton(/Zorbleberry/);
  expect(onFood).toHaveBeenCalledWith(food);
});
