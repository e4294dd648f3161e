import type { LocalDate } from '../../domain/dates';
import type { Destination } from '../../domain/diary';
import { getText } from '../../localization/text';

/** "Add to Lunch", or "Plan for Lunch" on a future date. */
export function formatAddTitle({ date, meal }: Destination, today: LocalDate): string {
  const key = date > today ? 'addFood.planForMeal' : 'addFood.addToMeal';
  return getText(key, { meal: getText(`meals.${meal}`) });
}
