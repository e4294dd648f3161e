import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { IconButton } from '../../../components/base/IconButton';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import { findRecord } from '../../../db/recordRows';
import { foods } from '../../../db/schema/records';
import { getDefaultAmount, type Amount } from '../../../domain/amounts';
import { createItemLoggable, getItemSource, type LogItem } from '../../../domain/logItems';
import type { Food } from '../../../domain/records/food';
import { runAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getText } from '../../../localization/text';
import { attachLastAmounts } from '../../../services/diary/itemLists';
import { logItems } from '../../../services/diary/logItems';
import { setFavourite } from '../../../services/foods/setFavourite';
import type { StepProps } from '../stepProps';
import { useFinishLogging } from '../useFinishLogging';
import { AmountForm } from './AmountForm';

function FoodActions({ food, isSaved }: { food: Food; isSaved: boolean }) {
  const services = useServices();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="create-outline"
        label={getText('quantity.editFood')}
        variant="plain"
        onPress={() =>
          navigation.navigate('FoodEditor', isSaved ? { foodId: food.id } : { draft: food })
        }
      />
      <IconButton
        icon={food.favourite ? 'heart' : 'heart-outline'}
        label={getText(food.favourite ? 'quantity.removeFavourite' : 'quantity.addFavourite')}
        variant="accent"
        onPress={() => void runAction(() => setFavourite(services, food, !food.favourite))}
      />
    </>
  );
}

interface QuantityStepProps extends StepProps {
  item: LogItem;
  /** Defaults to the amount that `item` was last logged in. */
  amount: Amount | undefined;
  onFoodDeleted: () => void;
}

export function QuantityStep({
  item: pickedItem,
  amount,
  onFoodDeleted,
  ...props
}: QuantityStepProps) {
  const services = useServices();
  const { finishAddition } = useFinishLogging();
  // The food is read again because the user can edit it or make it a favourite from this step.
  const current = useDatabaseQuery({
    key: ['quantityItem', pickedItem.kind, getItemSource(pickedItem).id],
    tables: [foods],
    async read(connection) {
      const food =
        pickedItem.kind === 'recipe'
          ? null
          : await findRecord(connection, 'food', pickedItem.food.id);
      const item = food ? { ...pickedItem, food } : pickedItem;
      const [itemAmount] = await attachLastAmounts(connection, [item]);
      return itemAmount ? { ...itemAmount, isSaved: food !== null } : null;
    },
  });
  const isSaved = current?.isSaved ?? false;

  // Logging a deleted food would save it again, so the step ends with the food.
  const wasSavedRef = useRef(false);
  useEffect(() => {
    if (wasSavedRef.current && !isSaved) onFoodDeleted();
    wasSavedRef.current = isSaved;
  }, [isSaved, onFoodDeleted]);

  if (!current) return <LoadingState />;

  const { item } = current;
  const loggable = createItemLoggable(item);
  const food = item.kind === 'recipe' ? null : item.food;
  return (
    <AmountForm
      {...props}
      // Editing the food's units restarts the form, so that it never logs an outdated serving size.
      key={JSON.stringify(loggable.units)}
      loggable={loggable}
      initialAmount={amount ? getDefaultAmount(loggable, amount) : current.amount}
      food={food}
      entry={null}
      headerActions={food && <FoodActions food={food} isSaved={isSaved} />}
      onSave={async (savedAmount) =>
        finishAddition(await logItems(services, [{ item, amount: savedAmount }], props.destination))
      }
    />
  );
}
