import fc from 'fast-check';

import {
  MAX_MEAL_TEXT_LENGTH,
  MAX_SEGMENT_COUNT,
  parseMealText,
} from '../../../src/domain/mealText/parseMealText';

function listSegmentTexts(text: string): string[] {
  return parseMealText(text, '.').map((segment) => segment.text);
}

describe('parseMealText', () => {
  it.each([
    ['150g greek yoghurt', 'greek yoghurt', 150, 'g'],
    ['greek yoghurt 150 g', 'greek yoghurt', 150, 'g'],
    ['banana (120g)', 'banana', 120, 'g'],
    ['2 eggs', 'eggs', 2, null],
    ['1/2 cup rice', 'rice', 0.5, 'cup'],
    ['1 1/2 cups oats', 'oats', 1.5, 'cup'],
    ['1½ cups oats', 'oats', 1.5, 'cup'],
    ['1 and a half cups oats', 'oats', 1.5, 'cup'],
    ['½ avocado', 'avocado', 0.5, 'count'],
    ['half an avocado', 'avocado', 0.5, 'count'],
    ['a banana', 'banana', 1, 'count'],
    ['Two Apples', 'Apples', 2, 'count'],
    ['2 slices of bread', 'bread', 2, 'slice'],
    ['glass of milk', 'milk', 1, 'glass'],
    ['2 large eggs', 'eggs', 2, 'large'],
    ['2x banana', 'banana', 2, 'count'],
    ['banana x2', 'banana', 2, 'count'],
    ['2 x 150g yoghurt', 'yoghurt', 300, 'g'],
    ['2 cans cola 330ml', 'cola', 660, 'ml'],
    ['1,5 l milk', 'milk', 1.5, 'l'],
    ['1,500 ml water', 'water', 1500, 'ml'],
    ['12 fl. oz. cola', 'cola', 12, 'fl oz'],
    ['2 Tablespoons honey', 'honey', 2, 'tbsp'],
    ['2 lbs mince', 'mince', 2, 'lb'],
    ['200ml 2% milk', '2% milk', 200, 'ml'],
    ['2 big macs', 'big macs', 2, null],
    ['150g', '', 150, 'g'],
  ])('reads the amount of "%s"', (text, query, quantity, unit) => {
    expect(parseMealText(text, '.')).toEqual([{ text, query, typedAmount: { quantity, unit } }]);
  });

  it('reads a comma before three digits as a decimal comma in a locale that has one', () => {
    expect(parseMealText('1,500 l water', ',')[0]?.typedAmount?.quantity).toBe(1.5);
  });

  it.each([
    '2% milk',
    'milk 2%',
    '7up',
    'v8',
    'half and half',
    'a',
    'can',
    'pound cake',
    '-2 eggs',
  ])('finds no amount in "%s"', (text) => {
    expect(parseMealText(text, '.')).toEqual([{ text, query: text, typedAmount: null }]);
  });

  it.each([
    ['2 eggs, 150g rice', ['2 eggs', '150g rice']],
    ['2 eggs,150g rice', ['2 eggs', '150g rice']],
    ['egg; toast\ntea + jam', ['egg', 'toast', 'tea', 'jam']],
    ['2 eggs and a banana', ['2 eggs', 'a banana']],
    ['coffee with 50ml milk', ['coffee', '50ml milk']],
    ['mac and cheese', ['mac and cheese']],
    ['coffee with 2% milk', ['coffee with 2% milk']],
    [' , egg,, ', ['egg']],
    ['', []],
  ])('splits %j', (text, expectedTexts) => {
    expect(listSegmentTexts(text)).toEqual(expectedTexts);
  });

  it('truncates overlong text', () => {
    expect(listSegmentTexts('x'.repeat(1_000_000))).toEqual(['x'.repeat(MAX_MEAL_TEXT_LENGTH)]);
  });

  it('leaves the rest of an overlong list in its last segment', () => {
    const texts = listSegmentTexts('egg, '.repeat(MAX_SEGMENT_COUNT + 2));
    expect(texts.slice(MAX_SEGMENT_COUNT - 1)).toEqual(['egg, egg, egg']);
  });

  it('keeps every item of a list', () => {
    const item = fc.stringMatching(/^[a-z\d/.%½][a-z\d/.%½]{0,12}$/);
    fc.assert(
      fc.property(fc.array(item), (items) => {
        expect(listSegmentTexts(items.join(', '))).toEqual(items);
      }),
      { seed: 1 },
    );
  });
});
