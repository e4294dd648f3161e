import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { OpenFoodFactsCredit } from '../../components/food/OpenFoodFactsCredit';
import { SaveButton } from '../../components/form/SaveButton';
import { FooterButtons } from '../../components/layout/FooterButtons';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PackFacts } from '../../components/pantry/PackFacts';
import { ReadOnlyNotice } from '../../components/pantry/ReadOnlyNotice';
import { isOpenFoodFactsProduct } from '../../domain/records/food';
import { useIsPro } from '../../hooks/usePro';
import { getText } from '../../localization/text';
import type { PantryEditorData } from '../../services/pantry/pantryDraft';
import { FoodSummary } from './FoodSummary';
import { PackFields } from './PackFields';
import { usePantryItemForm } from './usePantryItemForm';

export function PantryItemForm(props: PantryEditorData) {
  const { food, pantryItem } = props;
  const { form, saveAction, logAction, shareAction, deleteAction } = usePantryItemForm(props);
  const isReadOnly = !useIsPro() && pantryItem !== null;

  const header = (
    <ScreenHeader
      title={getText(pantryItem ? 'pantryItemEditor.title' : 'pantry.add')}
      actions={
        pantryItem && (
          <IconButton
            icon="qr-code-outline"
            label={getText('pantryItemEditor.share')}
            onPress={() => shareAction.run(pantryItem)}
          />
        )
      }
    />
  );
  const credit = isOpenFoodFactsProduct(food) && <OpenFoodFactsCredit />;

  if (isReadOnly) {
    return (
      <Screen header={header}>
        <ReadOnlyNotice />
        <FoodSummary food={food} form={form} />
        <PackFacts values={pantryItem} />
        {credit}
      </Screen>
    );
  }

  const footer = pantryItem ? (
    <FooterButtons
      secondary={{ title: getText('pantryItemEditor.log'), onPress: logAction.run }}
      primary={{
        title: getText('common.save'),
        onPress: saveAction.run,
        isLoading: saveAction.isPending,
      }}
    />
  ) : (
    <SaveButton action={saveAction} />
  );

  return (
    <Screen header={header} footer={footer}>
      <FoodSummary food={food} form={form} />
      <PackFields form={form} foodBasis={food.basis} />
      {pantryItem && (
        <Button
          title={getText('pantryItemEditor.delete')}
          variant="destructive"
          icon="trash-outline"
          onPress={() => deleteAction.run(pantryItem)}
        />
      )}
      {credit}
    </Screen>
  );
}
