import type { Area } from './area';

export const dataArea: Area = { screens: {} };
