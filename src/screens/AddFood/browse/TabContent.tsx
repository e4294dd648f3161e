import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/base/Button';
import type { IconName } from '../../../components/base/Icon';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { LockedState } from '../../../components/feedback/LockedState';
import { useIsPro } from '../../../hooks/usePro';
import { getText } from '../../../localization/text';
import { ItemList, type BrowseListProps } from './ItemList';
import type { BrowseTab } from './useBrowseState';
import { useTabRows } from './useTabRows';

const EMPTY_ICONS: Record<BrowseTab, IconName> = {
  recents: 'time-outline',
  favourites: 'heart-outline',
  myFoods: 'nutrition-outline',
  recipes: 'restaurant-outline',
  pantry: 'basket-outline',
};

function EmptyTab({ tab }: { tab: BrowseTab }) {
  const navigation = useNavigation();
  const nextSteps: Partial<Record<BrowseTab, { title: string; onPress: () => void }>> = {
    myFoods: {
      title: getText('addFood.createFood'),
      onPress: () => navigation.navigate('FoodEditor', {}),
    },
    recipes: {
      title: getText('addFood.createRecipe'),
      onPress: () => navigation.navigate('RecipeEditor', {}),
    },
    pantry: { title: getText('addFood.openPantry'), onPress: () => navigation.navigate('Pantry') },
  };
  const nextStep = nextSteps[tab];
  return (
    <EmptyState
      icon={EMPTY_ICONS[tab]}
      title={getText(`addFood.empty.${tab}.title`)}
      message={getText(`addFood.empty.${tab}.message`)}
    >
      {nextStep && <Button {...nextStep} variant="secondary" />}
    </EmptyState>
  );
}

export function TabContent(props: BrowseListProps) {
  const { tab } = props.state;
  const { rows, loadNextPage } = useTabRows(tab, props.destination.meal);
  const isPro = useIsPro();

  if (tab === 'pantry' && !isPro) {
    const lockedState = (
      <LockedState
        title={getText('pantry.lockedTitle')}
        message={getText('pantry.lockedMessage')}
      />
    );
    return <ItemList {...props} rows={[]} emptyState={lockedState} />;
  }
  if (!rows) return <LoadingState />;
  return (
    <ItemList
      {...props}
      rows={rows}
      emptyState={<EmptyTab tab={tab} />}
      onEndReached={loadNextPage}
    />
  );
}
