import { Card } from '../../components/base/Card';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/toasts';
import { PackFacts } from '../../components/pantry/PackFacts';
import { NutrientsCard } from '../../components/recipes/NutrientsCard';
import { SharedItemHeading } from '../../components/recipes/SharedItemHeading';
import { useServices } from '../../context/ServicesContext';
import { createIngredient } from '../../domain/recipes';
import type { SharedPantryItem } from '../../domain/sharePayloadData';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsPro } from '../../hooks/usePro';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { findPantryMatch, importPantryItem } from '../../services/share/importPantryItem';
import { PreviewFrame } from './PreviewFrame';

function PantryDetails({ food, pantryItem }: SharedPantryItem) {
  return (
    <>
      <Card>
        <SharedItemHeading content={{ type: 'pantry', food, pantryItem }} />
      </Card>
      <NutrientsCard
        title={getText('importPreview.per100', { unit: getText(`units.${food.basis}`) })}
        nutrients={createIngredient(food.name, 100, food)}
      />
      <PackFacts values={pantryItem} />
    </>
  );
}

export function PantryPreview(props: ScreenProps<'ImportPreview'> & { item: SharedPantryItem }) {
  const { navigation, route, item } = props;
  const services = useServices();
  const isPro = useIsPro();
  const match = useDatabaseQuery({
    key: ['pantryMatch', route.params.payloadText],
    tables: [],
    read: (connection) => findPantryMatch(connection, item.food),
  });
  const food = match?.savedFood ?? item.food;

  const saveAction = useAction(async () => {
    await importPantryItem(services, item);
    navigation.goBack();
    showToast(getText('importPreview.pantrySaved', { name: food.name }));
  });

  if (!match) {
    return (
      <PreviewFrame>
        <LoadingState />
      </PreviewFrame>
    );
  }

  const details = <PantryDetails food={food} pantryItem={item.pantryItem} />;
  if (match.isInPantry) {
    return (
      <PreviewFrame
        primaryButton={{
          title: getText('importPreview.openPantry'),
          onPress: () => navigation.popTo('Pantry'),
        }}
      >
        <Notice message={getText('importPreview.duplicatePantryItem')} />
        {details}
      </PreviewFrame>
    );
  }

  const saveTitle = getText('common.save');
  return (
    <PreviewFrame
      primaryButton={{
        title: saveTitle,
        accessibilityLabel: isPro ? saveTitle : getText('common.proFeature', { name: saveTitle }),
        icon: isPro ? undefined : 'lock-closed',
        isLoading: saveAction.isPending,
        onPress: saveAction.run,
      }}
    >
      {!isPro && <Notice icon="lock-closed-outline" message={getText('importPreview.needsPro')} />}
      {match.savedFood && <Notice message={getText('importPreview.usesSavedFood')} />}
      {details}
    </PreviewFrame>
  );
}
