import { useNavigation } from '@react-navigation/native';

import { showUndoToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import { findPantryItemByFood } from '../../db/repositories/pantryItems';
import type { StockedFood } from '../../domain/pantry';
import type { Food } from '../../domain/records/food';
import { runAction } from '../../hooks/useAction';
import { useFoodChooser } from '../../hooks/useFoodChooser';
import { formatPackSize, formatStock } from '../../localization/formatStock';
import { getText } from '../../localization/text';
import { adjustStock } from '../../services/pantry/editPantry';
import { askQuestion } from '../../stores/dialogStore';

function askHowToRestock({ food, pantryItem }: StockedFood) {
  return askQuestion<'addPack' | 'edit'>({
    title: food.name,
    message: getText('pantry.alreadyStocked', { stock: formatStock(pantryItem) }),
    buttons: [
      {
        label: getText('pantry.addPack', { size: formatPackSize(pantryItem) }),
        value: 'addPack',
        variant: 'primary',
      },
      { label: getText('pantry.editItem'), value: 'edit', variant: 'secondary' },
    ],
  });
}

/** A new food opens the item editor. One that is already listed takes one tap to restock. */
export function useAddToPantry() {
  const navigation = useNavigation();
  const services = useServices();

  async function addPack({ food, pantryItem }: StockedFood): Promise<void> {
    const addedPacks = await adjustStock(services, pantryItem.id, 1);
    services.haptics.playLightImpact();
    showUndoToast(getText('pantry.packAdded', { name: food.name }), () =>
      adjustStock(services, pantryItem.id, -addedPacks),
    );
  }

  async function addFood(food: Food): Promise<void> {
    const pantryItem = await services.database.read((connection) =>
      findPantryItemByFood(connection, food.id),
    );
    const choice = pantryItem ? await askHowToRestock({ food, pantryItem }) : 'edit';
    if (choice === 'edit') navigation.navigate('PantryItemEditor', { food });
    // As its own action, a retry does not repeat the question.
    if (choice === 'addPack' && pantryItem) await runAction(() => addPack({ food, pantryItem }));
  }

  return useFoodChooser(getText('pantry.add'), (food) => void runAction(() => addFood(food)));
}
