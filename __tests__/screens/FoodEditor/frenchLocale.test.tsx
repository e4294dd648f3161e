import { createFoodFormSchema } from '../../../src/screens/FoodEditor/foodFormSchema';
import { createFormValues } from '../../../src/screens/FoodEditor/foodFormValues';
import { buildFood } from '../../support/builders';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-FR', languageCode: 'fr', regionCode: 'FR' }],
}));

describe('the food form in a French locale', () => {
  it('shows a prefilled 3.6 as "3,6" and saves it unchanged', () => {
    const food = buildFood({ fat100: 3.6 });
    const values = createFormValues(food);

    expect(values.label.fat100).toBe('3,6');
    expect(createFoodFormSchema(values, food).parse(values).fat100).toBe(3.6);
  });
});
