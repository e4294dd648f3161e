import { formatAmount } from '../../src/localization/formatAmounts';

describe('formatAmount', () => {
  it.each([
    [1, 'slice', '1 slice'],
    [0.5, 'cup', '0.5 cup'],
    [0.001, 'cup', '0.001 cup'],
    [1.5, 'cup', '1.5 cups'],
    [2, 'large', '2 large'],
    [2, 'extra large', '2 extra large'],
    [2, 'fl oz', '2 fl oz'],
    [2, 'large glass', '2 large glasses'],
    [2, 'half', '2 halves'],
    [2, 'slices', '2 slices'],
    [2, 'cup grated', '2 cups grated'],
    [2, 'slice of bread', '2 slices of bread'],
    [2, 'two-egg omelette', '2 two-egg omelettes'],
    [2, '1/2 pack', '2 × 1/2 pack'],
    [2, 'Scheibe', '2 × Scheibe'],
  ])('formats %d of the portion "%s" as "%s"', (quantity, servingName, expectedText) => {
    const text = formatAmount({
      quantity,
      servingName,
      unit: 'serving',
      basis: 'g',
      servingSize: 30,
    });
    expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
  });
});
