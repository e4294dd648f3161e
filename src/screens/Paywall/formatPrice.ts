import { LOCALE_TAG } from '../../localization/locale';

export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(LOCALE_TAG, { style: 'currency', currency: currencyCode });
}
