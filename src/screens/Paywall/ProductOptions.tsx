import { monthsInYear } from 'date-fns/constants';

import { OptionCard } from '../../components/base/OptionCard';
import { Column } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { getText } from '../../localization/text';
import { formatPrice } from './formatPrice';
import type { Paywall } from './usePaywall';

export function ProductOptions({ paywall }: { paywall: Paywall }) {
  return (
    <Column role="radiogroup" aria-label={getText('paywall.plans')} gap="md">
      {paywall.products.map(({ id, period, price, currencyCode }) => {
        const monthlyPrice = period === 'year' ? price / monthsInYear : price;
        return (
          <OptionCard
            key={id}
            title={getText(`paywall.periods.${period}.title`)}
            subtitle={getText(`paywall.periods.${period}.subtitle`, {
              price: formatPrice(monthlyPrice, currencyCode),
            })}
            trailing={<Text variant="bodyStrong">{formatPrice(price, currencyCode)}</Text>}
            isSelected={id === paywall.selectedProduct?.id}
            onPress={() => paywall.selectProduct(id)}
          />
        );
      })}
    </Column>
  );
}
