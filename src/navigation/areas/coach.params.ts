import type { LocalDate } from '../../domain/dates';

export type CoachParams = {
  Trends: undefined;
  /** `date` selects the weigh-in to edit; without it the editor adds one. */
  WeighInEditor: { date: LocalDate } | undefined;
  WeighInHistory: undefined;
  GoalWeight: undefined;
  CoachExplanation: undefined;
};
