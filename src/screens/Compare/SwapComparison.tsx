import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { useServices } from '../../context/ServicesContext';
import { findRecord } from '../../db/recordRows';
import { calculateSwapChange, createComparedIngredient } from '../../domain/comparison';
import type { Food } from '../../domain/records/food';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { appendUnit, formatGrams } from '../../localization/formatNumbers';
import { formatSignedNumber } from '../../localization/formatWeights';
import { getText } from '../../localization/text';
import type { RootStackParams } from '../../navigation/routes';
import { runScreenCallback } from '../../navigation/screenCallback';
import { requirePro } from '../../services/billing/entitlement';
import { CompareLoading } from './CompareStates';
import { Comparison } from './Comparison';

type Swap = NonNullable<RootStackParams['Compare']['swap']>;

function SwapFooter({ swap, food }: { swap: Swap; food: Food }) {
  const navigation = useNavigation();
  const services = useServices();
  const { kcal, protein } = calculateSwapChange(swap.ingredient, food, swap.servings);

  const swapAction = useAction(async () => {
    await requirePro(services);
    navigation.goBack();
    runScreenCallback(swap.onFood, food);
  });

  return (
    <>
      <Column accessible aria-live="polite">
        <Text variant="bodyStrong" align="center">
          {getText('compare.swapChange', {
            kcal: appendUnit(formatSignedNumber(kcal), 'kcal'),
            protein: appendUnit(formatSignedNumber(protein, 1), 'g'),
          })}
        </Text>
        <Caption align="center">
          {getText('compare.swapWeight', { grams: formatGrams(swap.ingredient.grams, 1) })}
        </Caption>
      </Column>
      <Button title={getText('compare.useInRecipe')} onPress={swapAction.run} />
    </>
  );
}

export function SwapComparison({ swap }: { swap: Swap }) {
  const { ingredient, pickedFood } = swap;
  const subject = useDatabaseQuery({
    key: ['comparedIngredient', ingredient],
    tables: [],
    read: async (connection) =>
      createComparedIngredient(
        ingredient,
        pickedFood ??
          (ingredient.foodId ? await findRecord(connection, 'food', ingredient.foodId) : null),
      ),
  });

  if (!subject) return <CompareLoading />;
  return (
    <Comparison
      subject={subject}
      subjectLabel={getText('compare.ingredient')}
      renderFooter={(alternative) => alternative && <SwapFooter swap={swap} food={alternative} />}
    />
  );
}
