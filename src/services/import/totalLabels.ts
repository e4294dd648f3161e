const DAY_TOTAL_LABEL =
  /^(sum|((daily|day(['’]s)?|grand|sub)[ -]?)?totals?( (calories|kcal|for (the )?day))?)[.:]?$/i;
const MEAL_TOTAL_LABEL =
  /^(meal|breakfast|brunch|lunch|dinner|supper|snacks?) (sub-?)?totals?[.:]?$/i;

export function isDayTotalLabel(cell: string): boolean {
  return DAY_TOTAL_LABEL.test(cell);
}

export function isMealTotalLabel(cell: string): boolean {
  return MEAL_TOTAL_LABEL.test(cell);
}
