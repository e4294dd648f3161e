import type { MealEstimator } from '../src/estimate/mealEstimator.js';
import type { MealEstimate } from '../src/estimate/schemas.js';

export const BURRITO_ESTIMATE: MealEstimate = {
  ingredients: [
    { name: 'Flour tortilla', grams: 100, kcal: 304, protein: 8, carbs: 50, fat: 8 },
    { name: 'Grilled chicken', grams: 120, kcal: 198, protein: 37, carbs: 0, fat: 4.5 },
    { name: 'Rice', grams: 130, kcal: 169, protein: 3.5, carbs: 37, fat: 0.5 },
    { name: 'Black beans', grams: 60, kcal: 79, protein: 5.5, carbs: 14, fat: 0.5 },
    { name: 'Guacamole', grams: 50, kcal: 78, protein: 1, carbs: 4, fat: 7 },
    { name: 'Tomato salsa', grams: 40, kcal: 12, protein: 0.5, carbs: 2.5, fat: 0 },
  ],
};

export const fakeMealEstimator: MealEstimator = {
  estimateMeal: () => Promise.resolve(BURRITO_ESTIMATE),
};
