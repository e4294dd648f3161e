/**
 * Absorbs floating-point error in a comparison with a limit and in rounding down:
 * 33.4 + 33.3 + 33.3 is not exactly 100, and 8.2 is stored as 8.1999….
 */
export const EPSILON = 1e-6;
