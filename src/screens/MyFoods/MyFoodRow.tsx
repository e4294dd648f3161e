import { Icon } from '../../components/base/Icon';
import { SwipeToDelete } from '../../components/base/SwipeToDelete';
import { FoodRow } from '../../components/food/FoodRow';
import type { Food } from '../../domain/records/food';
import { runAction } from '../../hooks/useAction';
import { useDeleteFood } from '../../hooks/useDeleteFood';
import { formatKcalPer100, joinDetails } from '../../localization/formatAmounts';

export function MyFoodRow({ food, onPress }: { food: Food; onPress: () => void }) {
  const deleteFoodWithUndo = useDeleteFood();
  return (
    <SwipeToDelete onDelete={() => void runAction(() => deleteFoodWithUndo(food))}>
      {(deleteActionProps) => (
        <FoodRow
          {...deleteActionProps}
          name={food.name}
          badge={food.favourite && <Icon name="heart" size={14} color="primary" />}
          details={joinDetails(food.brand, formatKcalPer100(food))}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={onPress}
        />
      )}
    </SwipeToDelete>
  );
}
