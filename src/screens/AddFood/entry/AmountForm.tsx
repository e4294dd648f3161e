import { zodResolver } from '@hookform/resolvers/zod';
import { makeStyles } from '@rneui/themed';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { EstimateBadge } from '../../../components/base/Badge';
import { Chip } from '../../../components/base/Chip';
import { Column, Row } from '../../../components/base/Stack';
import { Caption, Heading } from '../../../components/base/Text';
import { FoodTile } from '../../../components/food/FoodTile';
import { OpenFoodFactsCredit } from '../../../components/food/OpenFoodFactsCredit';
import {
  calculateNutrients,
  convertToUnit,
  isSameUnit,
  toAmountUnit,
  type Amount,
  type AmountUnit,
  type Loggable,
} from '../../../domain/amounts';
import type { DiaryEntry } from '../../../domain/records/diaryEntry';
import { isOpenFoodFactsProduct, type Food } from '../../../domain/records/food';
import { useAction } from '../../../hooks/useAction';
import {
  formatCountedUnitName,
  formatInputQuantity,
  formatKcalPer100,
  formatUnitWithSize,
  joinDetails,
} from '../../../localization/formatAmounts';
import { formatKcal } from '../../../localization/formatNumbers';
import { getText } from '../../../localization/text';
import { quantitySchema } from '../quantitySchema';
import type { StepProps } from '../stepProps';
import { EntryLayout } from './EntryLayout';
import { EntryPreview } from './EntryPreview';
import { HeroNumberInput } from './HeroNumberInput';

const formSchema = z.object({ quantity: quantitySchema });

interface AmountFormProps extends StepProps {
  loggable: Loggable;
  initialAmount: Amount;
  food: Food | null;
  entry: DiaryEntry | null;
  headerActions?: ReactNode;
  onSave: (amount: Amount) => Promise<void>;
}

function formatEnergyDensity({ basis, nutrientsPerUnit: { kcal } }: Loggable): string {
  return basis
    ? formatKcalPer100({ kcal100: kcal * 100, basis })
    : getText('quantity.perServing', { kcal: formatKcal(kcal) });
}

export function AmountForm({
  loggable,
  initialAmount,
  food,
  headerActions,
  onSave,
  ...props
}: AmountFormProps) {
  const styles = useStyles();
  // The unrounded amount that the field shows until the user types.
  const [prefilledAmount, setPrefilledAmount] = useState(initialAmount);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { quantity: formatInputQuantity(initialAmount.quantity) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'quantity' });

  function toAmount(typedQuantity: number): Amount {
    const quantity = fieldState.isDirty ? typedQuantity : prefilledAmount.quantity;
    return { ...toAmountUnit(prefilledAmount), quantity };
  }

  /** A typed number stays, so "150" followed by "g" means 150 g. A prefilled one is converted. */
  function selectUnit(unit: AmountUnit) {
    if (isSameUnit(unit, prefilledAmount)) return;
    if (fieldState.isDirty) {
      setPrefilledAmount({ ...prefilledAmount, ...unit });
      return;
    }
    const amount = isSameUnit(unit, initialAmount)
      ? initialAmount
      : convertToUnit(prefilledAmount, unit);
    setPrefilledAmount(amount);
    form.reset({ quantity: formatInputQuantity(amount.quantity) });
  }

  const saveAction = useAction(() =>
    form.handleSubmit(({ quantity }) => onSave(toAmount(quantity)))(),
  );
  const previewAmount = toAmount(quantitySchema.safeParse(field.value).data ?? 0);

  const heading = (
    <>
      <FoodTile name={loggable.name} />
      <Column isFlexible style={styles.title}>
        <Heading numberOfLines={2}>{loggable.name}</Heading>
        <Row wraps gap="xs">
          <Caption numberOfLines={2}>
            {joinDetails(formatEnergyDensity(loggable), food?.brand)}
          </Caption>
          {loggable.isEstimate && <EstimateBadge />}
        </Row>
      </Column>
      {headerActions}
    </>
  );

  return (
    <EntryLayout
      {...props}
      heading={heading}
      isDirty={fieldState.isDirty}
      saveAction={saveAction}
      note={food && isOpenFoodFactsProduct(food) && <OpenFoodFactsCredit />}
    >
      <Column gap="xs">
        <HeroNumberInput
          label={getText('quantity.amount')}
          value={field.value}
          suffix={formatCountedUnitName(previewAmount)}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmit={saveAction.run}
        />
        <Row
          wraps
          justify="center"
          role="radiogroup"
          aria-label={getText('quantity.unit')}
          style={styles.units}
        >
          {loggable.units.map((unit, index) => (
            <Chip
              key={index}
              label={formatUnitWithSize(unit)}
              isSelected={isSameUnit(unit, prefilledAmount)}
              onPress={() => selectUnit(unit)}
            />
          ))}
        </Row>
      </Column>
      <EntryPreview
        nutrients={calculateNutrients(loggable, previewAmount)}
        date={props.destination.date}
        entry={props.entry}
      />
    </EntryLayout>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  title: { marginLeft: spacing.md },
  units: { columnGap: spacing.sm },
}));
