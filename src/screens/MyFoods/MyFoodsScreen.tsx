import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { listOwnFoods } from '../../db/repositories/foods';
import { foods } from '../../db/schema/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { MyFoodList } from './MyFoodList';

export function MyFoodsScreen({ navigation }: ScreenProps<'MyFoods'>) {
  const ownFoods = useDatabaseQuery({ key: ['myFoods'], tables: [foods], read: listOwnFoods });
  const hasFoods = ownFoods !== undefined && ownFoods.length > 0;

  return (
    <Screen
      header={<ScreenHeader title={getText('myFoods.title')} />}
      footer={
        <Button
          title={getText('foodEditor.newTitle')}
          icon="add"
          onPress={() => navigation.navigate('FoodEditor', {})}
        />
      }
      hasOwnScroll={hasFoods}
    >
      {ownFoods === undefined && <LoadingState />}
      {ownFoods?.length === 0 && (
        <EmptyState
          icon="nutrition-outline"
          title={getText('myFoods.emptyTitle')}
          message={getText('myFoods.emptyMessage')}
        />
      )}
      {hasFoods && <MyFoodList foods={ownFoods} />}
    </Screen>
  );
}
