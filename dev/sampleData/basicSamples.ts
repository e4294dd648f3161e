import { createFoodLoggable } from '../../src/domain/amounts';
import { listDates, shiftDate, type LocalDate } from '../../src/domain/dates';
import { MEALS } from '../../src/domain/records/diaryEntry';
import {
  createEntries,
  createFood,
  createTargetSet,
  createWeighIn,
  SAMPLE_PROFILE,
  type Sample,
} from './sampleRecords';

const WEIGHT_KG = 80;
const FLAT_DAY_COUNT = 21;

export function createOnboardedSample(today: LocalDate): Sample {
  return {
    profile: [SAMPLE_PROFILE],
    targetSet: [createTargetSet(today)],
    weighIn: [createWeighIn(today, WEIGHT_KG)],
  };
}

/** 2,000 kcal on each day before `today`, at a constant weight. */
export function createFlatSample(today: LocalDate): Sample {
  const startDate = shiftDate(today, -FLAT_DAY_COUNT);
  const dates = listDates({ startDate, endDate: today });
  const food = createFood('Chicken and rice bowl', [125, 9, 13.25, 4], { servingSize: 400 });
  const loggable = createFoodLoggable(food);
  const items = MEALS.map((meal) => ({ meal, loggable, quantity: 1, isServing: true }));
  return {
    profile: [SAMPLE_PROFILE],
    targetSet: [createTargetSet(startDate)],
    weighIn: dates.map((date) => createWeighIn(date, WEIGHT_KG)),
    food: [food],
    diaryEntry: dates.slice(0, -1).flatMap((date) => createEntries(date, items)),
  };
}
