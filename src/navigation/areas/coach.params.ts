export type CoachParams = {
  Trends: undefined;
};
