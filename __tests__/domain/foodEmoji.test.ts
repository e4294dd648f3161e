import { getFoodEmoji } from '../../src/domain/foodEmoji';

describe('getFoodEmoji', () => {
  it.each([
    ['Chicken burrito', '🌯'],
    ['Greek yoghurt 2%', '🥛'],
    ['Orange juice', '🧃'],
    ['Tuna in olive oil', '🐟'],
    ['Soup, chicken, canned', '🍲'],
    ['Acme, tomato soup', '🍲'],
  ])('picks the head noun of "%s"', (name, expectedEmoji) => {
    expect(getFoodEmoji(name)).toBe(expectedEmoji);
  });

  it.each([
    ['Peanut butter', '🥜'],
    ['Sweet potatoes', '🍠'],
    ['Vanilla ice cream', '🍨'],
  ])('prefers the two-word keyword in "%s"', (name, expectedEmoji) => {
    expect(getFoodEmoji(name)).toBe(expectedEmoji);
  });

  it('matches whole words only', () => {
    expect(getFoodEmoji('Eggplant')).toBe('🍆');
  });

  it('ignores case, accents and plurals', () => {
    expect(getFoodEmoji('CRÊPES')).toBe('🥞');
  });

  it.each(['', 'Corn oil', 'Hamper', 'constructor', '納豆'])('returns null for "%s"', (name) => {
    expect(getFoodEmoji(name)).toBeNull();
  });
});
