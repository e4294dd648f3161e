import type { FoodDraft } from '../../../src/domain/foodDraft';
import { createFoodFormSchema } from '../../../src/screens/FoodEditor/foodFormSchema';
import {
  convertPrefilledLabel,
  createFormValues,
  type FoodFormValues,
} from '../../../src/screens/FoodEditor/foodFormValues';
import { buildFood } from '../../support/builders';

type Changes = Partial<Omit<FoodFormValues, 'label'>> & {
  label?: Partial<FoodFormValues['label']>;
};

const ZERO_MACROS = { protein100: '0', carbs100: '0', fat100: '0' };

function parseForm(changes: Changes, draft: FoodDraft = buildFood()) {
  const prefill = createFormValues(draft);
  const values = { ...prefill, ...changes, label: { ...prefill.label, ...changes.label } };
  return createFoodFormSchema(values, draft).safeParse(values);
}

function listInvalidFields(changes: Changes): string[] {
  return parseForm(changes).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('validation', () => {
  it.each<[string, Changes]>([
    ['name', { name: '  ' }],
    ['barcode', { barcode: '12ab' }],
    ['label.kcal100', { label: { kcal100: '900.1' } }],
    ['label.kcal100', { label: { kcal100: '' } }],
    ['label.kcal100', { energyUnit: 'kj', label: { kcal100: '3770' } }],
    ['label.kcal100', { isPerServing: true, servingSize: '30', label: { kcal100: '271' } }],
    ['label.fat100', { label: { fat100: '-1' } }],
    ['label.protein100', { label: { protein100: 'ten' } }],
    ['label.sugar100', { label: { sugar100: '101' } }],
    ['servingSize', { isPerServing: true, servingSize: '0' }],
    ['servingSize', { isPerServing: true, servingSize: '' }],
    ['packSize', { packSize: '0' }],
    ['portions.0.amount', { portions: [{ name: 'slice', amount: '' }] }],
    ['portions.1.name', { portions: ['30', '40'].map((amount) => ({ name: 'slice', amount })) }],
    ['composition', { label: { protein100: '60', carbs100: '50', fat100: '10' } }],
  ])('rejects %s for %j', (field, changes) => {
    expect(listInvalidFields(changes)).toEqual([field]);
  });

  it('accepts a serving that is exactly at the limits per 100', () => {
    const label = { ...ZERO_MACROS, kcal100: '122.4', fat100: '13.6' };

    expect(parseForm({ isPerServing: true, servingSize: '13.6', label }).data).toMatchObject({
      kcal100: 900,
      fat100: 100,
    });
  });

  it('accepts energy that does not match the macros', () => {
    expect(listInvalidFields({ label: { kcal100: '500' } })).toEqual([]);
  });
});

describe('conversion', () => {
  it('stores a label per serving per 100', () => {
    const label = { kcal100: '114', protein100: '3', carbs100: '18', fat100: '3.3' };

    expect(parseForm({ isPerServing: true, servingSize: '30', label }).data).toMatchObject({
      servingSize: 30,
      kcal100: 380,
      protein100: 10,
      carbs100: 60,
      fat100: 11,
    });
  });

  it('stores 418.4 kJ as 100 kcal', () => {
    expect(parseForm({ energyUnit: 'kj', label: { kcal100: '418.4' } }).data?.kcal100).toBe(100);
  });

  it('accepts a decimal comma', () => {
    expect(parseForm({ label: { fat100: '3,6' } }).data?.fat100).toBe(3.6);
  });

  it('stores blank fibre as unknown', () => {
    const { data } = parseForm({ label: { fibre100: '' } }, buildFood({ fibre100: 2 }));

    expect(data?.fibre100).toBeNull();
  });

  it('normalises the barcode', () => {
    expect(parseForm({ barcode: '036000291452' }).data?.barcode).toBe('0036000291452');
  });
});

describe('a prefill', () => {
  const food = buildFood({
    kcal100: 372.340425531915,
    fat100: 3.6,
    sugar100: 0.004,
    servingSize: 28.349523,
    packSize: 1190.67997,
    portions: [{ name: 'slice', amount: 33.3333 }],
    category: 'en:cakes',
  });

  it('is saved unchanged, including digits that the form does not show', () => {
    expect(parseForm({}, food).data).toEqual(food);
  });

  it('is saved unchanged after switching to kJ per serving', () => {
    const values = createFormValues(food);
    const nextValues = { ...values, isPerServing: true, energyUnit: 'kj' as const };
    const label = convertPrefilledLabel(values, nextValues, food);

    expect(parseForm({ ...nextValues, label }, food).data).toEqual(food);
  });

  it('returns after switching to per serving and back', () => {
    const values = createFormValues(food);
    const blankValues = { ...createFormValues({}), isPerServing: true, servingSize: '30' };

    expect(convertPrefilledLabel(blankValues, values, food)).toEqual(values.label);
  });

  it('does not convert a typed value when the format changes', () => {
    const values = createFormValues({});
    values.label.kcal100 = '418';

    expect(convertPrefilledLabel(values, { ...values, energyUnit: 'kj' }, {}).kcal100).toBe('418');
  });
});

describe('the source of a database food', () => {
  it.each<[string, string, string | null, Changes]>([
    ['an edited built-in food', 'custom', null, { name: 'My stew' }],
    ['a favourited built-in food', 'database', null, { favourite: true }],
    ['an edited product', 'database', '5012345678900', { name: 'My stew' }],
    ['a product without its barcode', 'custom', '5012345678900', { barcode: '' }],
  ])('for %s is %s', (_description, expected, barcode, changes) => {
    const { data } = parseForm(changes, buildFood({ source: 'database', barcode }));

    expect(data?.source).toBe(expected);
  });
});
