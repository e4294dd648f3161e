import { getLocales } from 'expo-localization';

const [deviceLocale] = getLocales();

export const LOCALE_TAG = deviceLocale.languageTag;

/** Read from the formatter, so typed numbers follow the same convention as displayed ones. */
export const DECIMAL_SEPARATOR = (1.5).toLocaleString(LOCALE_TAG).includes(',') ? ',' : '.';

export const USES_IMPERIAL_UNITS = deviceLocale.regionCode === 'US';
