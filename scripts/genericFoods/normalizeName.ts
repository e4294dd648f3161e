const REPLACEMENTS: [RegExp, string][] = [
  // A leading class that the rest of the description makes obvious: "Fish, salmon".
  [/^(?:(?:alcoholic beverages?|beverages|crustaceans|fish|game meat|mollusks), )+/i, ''],
  [/^(?:Nuts|Seeds|Snacks?|Spices), |^Candies, (?=[A-Z]{3})/, ''],
  [/\s*\(includes (?:foods for )?USDA[^)]*\)/gi, ''],
  [/^Cereals ready-to-eat,/, 'Cereal,'],
  [/^Babyfood/, 'Baby food'],
  [/^Fast foods?, (.+)/i, '$1 (fast food)'],
  [/^Carbonated(?: beverage)?,/i, 'Soft drink,'],
  [/^Distilled,/i, 'Spirits,'],
  [/, (?:broilers? or fryers|variety meats and by-products)/, ''],
  [/^Pork, fresh,/, 'Pork,'],
  [/separable lean/g, 'lean'],
  [/, (?:all grades|all classes|mature seeds|year round average|NFS)/g, ''],
  // The manufacturer before its own brand: "KELLOGG, KELLOGG'S Corn Flakes".
  [/\b([A-Z]{3,})(?:'S)?, (?=\1)/g, ''],
  [/,(?=[A-Za-z])/g, ', '],
  [/\s+/g, ' '],
  [/ ,/g, ','],
  [/[\s,.]+$/, ''],
];

const ACRONYMS = new Set(['ARA', 'BBQ', 'BLT', 'DHA', 'KFC', 'NY', 'UHT', 'US', 'USA', 'USDA']);
const UPPER_CASE_WORD = /\b(Mc)?([A-Z])([A-Z]+(?:'[A-Z]+)*|'[A-Z]+)(?![a-z])/g;

function capitalizeWord(word: string, prefix = '', initial = '', rest = ''): string {
  return ACRONYMS.has(word) ? word : `${prefix}${initial}${rest.toLowerCase()}`;
}

/** USDA writes brands in upper case. */
export function hasBrand(description: string): boolean {
  return /[A-Z]{3}/.test(description.replaceAll('USDA', ''));
}

export function normalizeName(description: string): string {
  const name = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    description.trim(),
  ).replace(UPPER_CASE_WORD, capitalizeWord);
  return name.charAt(0).toUpperCase() + name.slice(1);
}
