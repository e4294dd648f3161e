import type { Area } from './area';

export const productsArea: Area = { screens: {} };
