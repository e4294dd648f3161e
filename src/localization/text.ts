import { I18n } from 'i18n-js';

import en from './en.json';
import { LOCALE_TAG } from './locale';

type PluralForms = { one: string; other: string };

type KeyPath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Messages[Key]>}`;
}[keyof Messages & string];

export type TextKey = KeyPath<typeof en>;

const i18n = new I18n({ en }, { locale: LOCALE_TAG, defaultLocale: 'en', enableFallback: true });

/** `values.count` selects the plural form. Format numbers before passing them for display. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
