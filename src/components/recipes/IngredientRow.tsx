import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { findIngredientProblem, isCompleteIngredient } from '../../domain/recipes';
import { useIsPro } from '../../hooks/usePro';
import { formatIngredientAmount } from '../../localization/formatRecipes';
import { getText } from '../../localization/text';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { Badge } from '../base/Badge';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { SwipeToDelete } from '../base/SwipeToDelete';
import { FoodRow } from '../food/FoodRow';
import type { IngredientList } from './useIngredientList';
import type { IngredientItem } from './useRecipeForm';

function SwapButton({ name, onPress }: { name: string; onPress: () => void }) {
  const styles = useStyles();
  const isPro = useIsPro();
  const label = getText('recipeEditor.swap', { name });
  return (
    <View>
      <IconButton
        icon="swap-horizontal"
        label={isPro ? label : getText('common.proFeature', { name: label })}
        variant="accent"
        onPress={onPress}
      />
      {!isPro && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={11} color="primary" />
        </View>
      )}
    </View>
  );
}

interface IngredientRowProps {
  item: IngredientItem;
  index: number;
  list: IngredientList;
}

export function IngredientRow({ item, index, list }: IngredientRowProps) {
  const styles = useStyles();
  const problem = findIngredientProblem(item);
  const moveActions = [
    { name: 'moveUp', label: getText('recipeEditor.moveUp'), targetIndex: index - 1 },
    { name: 'moveDown', label: getText('recipeEditor.moveDown'), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < list.items.length);

  return (
    <SwipeToDelete onDelete={() => list.removeItem(item)}>
      {({ accessibilityActions: deleteActions = [], onAccessibilityAction: onDeleteAction }) => (
        <FoodRow
          name={item.name}
          badge={
            problem && <Badge label={getText(`recipeEditor.problems.${problem}`)} tone="warning" />
          }
          details={formatIngredientAmount(item)}
          onPress={() => list.editItem(item)}
          accessibilityActions={[
            ...moveActions.map(({ name, label }) => ({ name, label })),
            ...deleteActions,
          ]}
          onAccessibilityAction={(event) => {
            const move = moveActions.find(({ name }) => name === event.nativeEvent.actionName);
            if (move) list.moveItem(item, move.targetIndex);
            else onDeleteAction?.(event);
          }}
          actions={
            <>
              {isCompleteIngredient(item) && (
                <SwapButton name={item.name} onPress={() => list.swapItem(item)} />
              )}
              <Sortable.Handle style={styles.handle}>
                <Icon name="reorder-three" color="textSecondary" />
              </Sortable.Handle>
            </>
          }
        />
      )}
    </SwipeToDelete>
  );
}

const useStyles = makeStyles({
  lock: { position: 'absolute', top: 5, right: 2, pointerEvents: 'none' },
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
