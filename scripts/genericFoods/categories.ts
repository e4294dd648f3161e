import type { UsdaFood } from './readSources';

type Rule = [description: RegExp, category: string];

const PLANT_MILK: Rule = [/soymilk|(?:almond|rice|coconut) milk/i, 'milk-substitutes'];
const JUICE: Rule = [/^[^,]*\b(?:juice|nectar)\b/i, 'fruit-juices'];
const ICE_CREAM: Rule = [
  /ice cream|frozen (?:yogurt|novelt)|yogurt, frozen|sherbet/i,
  'ice-creams',
];
const BAR: Rule = [/\bbars?\b/i, 'cereal-bars'];
const MEAL_RULES: Rule[] = [
  [/burger\b(?! king)|sandwich|whopper|big mac|\bsub\b|hotdog/i, 'sandwiches'],
  [/fries|french fried/i, 'fries'],
  [/pizza/i, 'pizzas'],
];

/** By USDA food group: the default category, then rules of which the first match wins. */
const CATEGORY_RULES: Record<string, [string, ...Rule[]]> = {
  '0100': [
    'dairies',
    ICE_CREAM,
    [/yogurt|kefir/i, 'yogurts'],
    [/cheese/i, 'cheeses'],
    [/^eggs?\b/i, 'eggs'],
    [/^butter\b/i, 'butters'],
    [/^milk/i, 'milks'],
    [/cream/i, 'creams'],
  ],
  '0200': ['condiments', [/^spices/i, 'spices'], [/^vinegar/i, 'vinegars']],
  '0300': ['baby-foods'],
  '0400': [
    'fats',
    [/mayonnaise/i, 'mayonnaises'],
    [/dressing/i, 'salad-dressings'],
    [/^margarine/i, 'margarines'],
    [/^oil/i, 'vegetable-oils'],
  ],
  '0500': ['poultries'],
  '0600': ['soups', [/^(?:sauce|gravy|prego|pace)|gravy$/i, 'sauces']],
  '0700': ['prepared-meats', [/sausage|frank|wurst|wiener/i, 'sausages'], [/\bham\b/i, 'hams']],
  '0800': ['breakfast-cereals'],
  '0900': ['fruits', JUICE, [/dried|dehydrated|^raisins|^dates/i, 'dried-fruits']],
  '1000': ['pork', [/bacon/i, 'bacon'], [/cured, ham/i, 'hams']],
  '1100': [
    'vegetables',
    [/^catsup|^yeast/i, 'sauces'],
    [/french fried/i, 'fries'],
    [/^(?:sweet )?potato/i, 'potatoes'],
  ],
  '1200': [
    'nuts',
    PLANT_MILK,
    [/coconut water/i, 'beverages'],
    [/\bbutter\b/i, 'nut-butters'],
    [/^seeds/i, 'seeds'],
  ],
  '1300': ['beef'],
  '1400': [
    'beverages',
    PLANT_MILK,
    [/protein|whey/i, 'protein-powders'],
    [/^alcoholic.*beer/i, 'beers'],
    [/^alcoholic.*wine/i, 'wines'],
    [/^alcoholic/i, 'alcoholic-beverages'],
    [/energy drink/i, 'energy-drinks'],
    [/carbonated/i, 'sodas'],
    [/coffee/i, 'coffees'],
    [/\btea\b/i, 'teas'],
    [/^(?:beverages, )?water/i, 'waters'],
  ],
  '1500': ['seafood', [/^fish|salmon/i, 'fishes']],
  '1600': [
    'legumes',
    PLANT_MILK,
    [/yogurt/i, 'yogurts'],
    [/^peanut butter/i, 'nut-butters'],
    [/^peanuts/i, 'nuts'],
    [/sauce made/i, 'sauces'],
    [/tofu|tempeh|meatless|veggie|morningstar|worthington/i, 'meat-analogues'],
  ],
  '1700': ['meats'],
  '1800': [
    'pastries',
    [/cracker/i, 'crackers'],
    [/cookie|^keebler|^mother's|^murray/i, 'biscuits'],
    [/^(?:garlic )?bread|^bagel|^rolls|^english muffin|^tortilla/i, 'breads'],
    [/^(?:cheese|coffee)?cake|^muffin/i, 'cakes'],
    [/pancake|waffle/i, 'pancakes'],
  ],
  '1900': [
    'desserts',
    ICE_CREAM,
    [/^snacks.*\bbars?\b/i, 'cereal-bars'],
    [/^snacks.*chips/i, 'crisps'],
    [/^snacks/i, 'snacks'],
    [/^candies.*chocolate|^chocolate,/i, 'chocolates'],
    [/^candies/i, 'confectioneries'],
    [/^jam|^jell|^marmalade|spread/i, 'sweet-spreads'],
    [/^sugar|^syrup|^sweetener|^honey|^molasses/i, 'sweeteners'],
  ],
  '2000': [
    'cereal-grains',
    [/pasta|noodle|macaroni|spaghetti/i, 'pastas'],
    [/flour|starch/i, 'flours'],
    [/^(?:wild )?rice/i, 'rices'],
  ],
  '2100': ['meals', ...MEAL_RULES],
  '2200': ['meals', ...MEAL_RULES],
  '2500': ['snacks', BAR, [/chips/i, 'crisps']],
  '3600': ['meals', ...MEAL_RULES],
};

/**
 * Returns a tag in the form that Open Food Facts uses, so that built-in foods and products
 * compare. The group of Alaska Native and American Indian foods mixes every kind and has none.
 */
export function findCategory({ group, description }: UsdaFood): string | null {
  const groupRules = CATEGORY_RULES[group];
  if (!groupRules) return null;
  const [defaultCategory, ...rules] = groupRules;
  return `en:${rules.find(([pattern]) => pattern.test(description))?.[1] ?? defaultCategory}`;
}
