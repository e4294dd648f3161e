export const SAMPLE_NAMES = [
  'fresh',
  'onboarded',
  'flat21',
  'week1',
  'weeks12',
  'years5',
  'extremes',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];
