import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { LockedState } from '../../components/feedback/LockedState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { listStockedFoods } from '../../db/repositories/pantryItems';
import { foods, pantryItems } from '../../db/schema/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsPro } from '../../hooks/usePro';
import { getText } from '../../localization/text';
import { PantryList } from './PantryList';
import { useAddToPantry } from './useAddToPantry';

export function PantryScreen() {
  const isPro = useIsPro();
  const { openScanner, openSearch } = useAddToPantry();
  const stockedFoods = useDatabaseQuery({
    key: ['pantry'],
    tables: [pantryItems, foods],
    read: listStockedFoods,
  });

  function renderContent() {
    if (!stockedFoods) return <LoadingState />;
    if (stockedFoods.length > 0) {
      return <PantryList stockedFoods={stockedFoods} isReadOnly={!isPro} />;
    }
    if (!isPro) {
      return (
        <LockedState
          title={getText('pantry.lockedTitle')}
          message={getText('pantry.lockedMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="basket-outline"
        title={getText('pantry.emptyTitle')}
        message={getText('pantry.emptyMessage')}
      />
    );
  }

  const scanButton = (
    <IconButton icon="barcode-outline" label={getText('pantry.scan')} onPress={openScanner} />
  );
  return (
    <Screen
      header={<ScreenHeader title={getText('pantry.title')} actions={isPro && scanButton} />}
      footer={isPro && <Button title={getText('pantry.add')} icon="add" onPress={openSearch} />}
      hasOwnScroll={!!stockedFoods?.length}
    >
      {renderContent()}
    </Screen>
  );
}
