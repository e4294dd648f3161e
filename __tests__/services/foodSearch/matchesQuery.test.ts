import { matchesQuery } from '../../../src/services/foodSearch/matchesQuery';

describe('matchesQuery', () => {
  it.each([
    ['Pâté on toast', 'TOAST pate'],
    ['Berry smoothie', 'berries smoo'],
    ['Yogurt bowl', 'yogh'],
    ['Dal', ''],
  ])('matches "%s" with "%s"', (name, query) => {
    expect(matchesQuery(name, query)).toBe(true);
  });

  it.each([
    ['Chicken curry', 'chicken soup'],
    ['Pineapple', 'apple'],
    ['Eggplant bake', 'egg bake'],
  ])('does not match "%s" with "%s"', (name, query) => {
    expect(matchesQuery(name, query)).toBe(false);
  });
});
