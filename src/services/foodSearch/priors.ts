/**
 * A food's score is its prior plus its relevance: up to 100 for covering its name and 50 for whole
 * words. So a personal food leads whenever it matches as well as a built-in food does, but
 * "Eggplant bake" does not displace "Egg" for the query "egg".
 */
export const PRIORS = {
  /** The plainest of the other built-in foods; brands and long descriptions get less. */
  maxOrdinary: 50,
  /** Staples, common foods and variants. */
  everydayTiers: [100, 88, 76],
  /** A built-in food that was logged, but not recently. */
  usedBefore: 100,
  /** A food that the user created, scanned, marked as a favourite or logged recently. */
  personal: 201,
  /** Added for the food that was logged last; each food before it gets 1 less. */
  maxRecencyBonus: 60,
} as const;
