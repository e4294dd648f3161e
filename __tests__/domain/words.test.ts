import { getStem, splitIntoWords } from '../../src/domain/words';

describe('splitIntoWords', () => {
  it.each([
    ['Crème brûlée', ['creme', 'brulee']],
    ['McDonald’s fries', ['mcdonalds', 'fries']],
    ['2% milk, 7up', ['2%', 'milk', '7up']],
    ['Weißbrot, smørbrød', ['weissbrot', 'smorbrod']],
    ['Борщ с мясом', ['борщ', 'с', 'мясом']],
    ['味噌汁', ['味', '噌', '汁']],
    ['🍌 (!)', []],
  ])('splits "%s"', (text, expectedWords) => {
    expect(splitIntoWords(text)).toEqual(expectedWords);
  });
});

describe('getStem', () => {
  it.each([
    ['egg', 'eggs'],
    ['berry', 'berries'],
    ['cookie', 'cookies'],
    ['pie', 'pies'],
    ['tomato', 'tomatoes'],
    ['peach', 'peaches'],
    ['quiche', 'quiches'],
    ['glass', 'glasses'],
    ['loaf', 'loaves'],
    ['chili', 'chillies'],
    ['yogurt', 'yoghurts'],
  ])('gives "%s" and "%s" one stem', (singular, plural) => {
    expect(getStem(plural)).toBe(getStem(singular));
  });

  it.each([
    ['pate', 'pat'],
    ['cane', 'can'],
  ])('keeps "%s" distinct from "%s"', (word, otherWord) => {
    expect(getStem(word)).not.toBe(getStem(otherWord));
  });
});
