import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../components/base/Badge';
import { Icon } from '../../components/base/Icon';
import { SwipeToDelete } from '../../components/base/SwipeToDelete';
import { FoodRow } from '../../components/food/FoodRow';
import { StockRing } from '../../components/pantry/StockRing';
import { countPacks, type StockedFood } from '../../domain/pantry';
import { runAction } from '../../hooks/useAction';
import { useDeletePantryItem } from '../../hooks/useDeletePantryItem';
import { formatPackSize, formatStock } from '../../localization/formatStock';

interface PantryRowProps {
  stockedFood: StockedFood;
  isReadOnly: boolean;
}

export function PantryRow({ stockedFood, isReadOnly }: PantryRowProps) {
  const navigation = useNavigation();
  const deleteItemWithUndo = useDeletePantryItem();
  const { food, pantryItem } = stockedFood;

  const rowProps = {
    name: food.name,
    badge: <Badge label={formatPackSize(pantryItem)} />,
    details: formatStock(pantryItem),
    isMuted: countPacks(pantryItem) === 0,
    trailing: (
      <>
        <StockRing stock={pantryItem} />
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </>
    ),
    onPress: () => navigation.navigate('PantryItemEditor', { food }),
  };

  if (isReadOnly) return <FoodRow {...rowProps} />;
  return (
    <SwipeToDelete onDelete={() => void runAction(() => deleteItemWithUndo(stockedFood))}>
      {(deleteActionProps) => <FoodRow {...deleteActionProps} {...rowProps} />}
    </SwipeToDelete>
  );
}
