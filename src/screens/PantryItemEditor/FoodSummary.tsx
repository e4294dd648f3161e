import { useWatch } from 'react-hook-form';

import { ListCard } from '../../components/base/Card';
import { Caption } from '../../components/base/Text';
import { FoodRow } from '../../components/food/FoodRow';
import { StockRing } from '../../components/pantry/StockRing';
import type { Food } from '../../domain/records/food';
import { formatKcalPer100, joinDetails } from '../../localization/formatAmounts';
import { formatStock } from '../../localization/formatStock';
import { getText } from '../../localization/text';
import { pantryFormSchema, type PantryForm } from './pantryForm';

/** The food, with the stock that the form's current values amount to. */
export function FoodSummary({ food, form }: { food: Food; form: PantryForm }) {
  const { data: values } = pantryFormSchema.safeParse(useWatch({ control: form.control }));
  return (
    <ListCard>
      <FoodRow
        name={food.name}
        details={
          <>
            <Caption>{joinDetails(food.brand, formatKcalPer100(food))}</Caption>
            <Caption>
              {values ? formatStock(values) : getText('pantryItemEditor.incomplete')}
            </Caption>
          </>
        }
        trailing={values && <StockRing stock={values} />}
      />
    </ListCard>
  );
}
