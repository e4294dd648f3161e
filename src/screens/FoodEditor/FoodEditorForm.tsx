import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { OpenFoodFactsCredit } from '../../components/food/OpenFoodFactsCredit';
import { FormField } from '../../components/form/FormField';
import { SaveButton } from '../../components/form/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import type { FoodDraft } from '../../domain/foodDraft';
import type { Food } from '../../domain/records/food';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { DetailsCard } from './DetailsCard';
import { DraftNotice } from './DraftNotice';
import { CompositionError } from './LabelChecks';
import { NutritionCard } from './NutritionCard';
import { PortionsCard } from './PortionsCard';
import { useFoodEditorActions } from './useFoodEditorActions';
import { useFoodForm } from './useFoodForm';

interface FoodEditorFormProps extends ScreenProps<'FoodEditor'> {
  draft: FoodDraft;
  savedFood: Food | null;
}

export function FoodEditorForm({ draft, savedFood, ...screenProps }: FoodEditorFormProps) {
  const { isQuickLabel = false } = screenProps.route.params;
  const form = useFoodForm(draft);
  const { control } = form;
  const { saveAction, deleteAction, retryAction } = useFoodEditorActions(screenProps, form, draft);
  const [isExpanded, setIsExpanded] = useState(!isQuickLabel);
  const isFavourite = useWatch({ control, name: 'favourite' });

  const { barcode } = draft;
  const isFromDatabase = draft.source === 'database';
  const isBuiltIn = isFromDatabase && !barcode;
  const canRetry = barcode && !form.formState.isDirty;
  const newTitle = isQuickLabel ? 'foodEditor.quickLabelTitle' : 'foodEditor.newTitle';

  return (
    <Screen
      header={
        <ScreenHeader
          title={getText(draft.id ? 'foodEditor.editTitle' : newTitle)}
          actions={
            <IconButton
              icon={isFavourite ? 'heart' : 'heart-outline'}
              label={getText(
                isFavourite ? 'foodEditor.removeFavourite' : 'foodEditor.addFavourite',
              )}
              variant={isFavourite ? 'secondary' : 'surface'}
              onPress={() => form.setValue('favourite', !isFavourite, { shouldDirty: true })}
            />
          }
        />
      }
      footer={
        <>
          <CompositionError form={form} draft={draft} />
          <SaveButton action={saveAction} />
        </>
      }
    >
      <DraftNotice
        draft={draft}
        isRetrying={retryAction.isPending}
        onRetry={canRetry ? () => retryAction.run(barcode) : undefined}
      />
      <Card>
        <FormField
          control={control}
          name="name"
          label={getText('foodEditor.name')}
          autoFocus={isQuickLabel}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('label.kcal100')}
        />
        {isExpanded && (
          <FormField
            control={control}
            name="barcode"
            label={getText('foodEditor.barcode')}
            placeholder={getText('foodEditor.optional')}
            keyboardType="number-pad"
          />
        )}
      </Card>
      <NutritionCard form={form} draft={draft} hasOptionalFields={isExpanded} />
      {isExpanded ? (
        <>
          <DetailsCard form={form} />
          <SectionLabel>{getText('foodEditor.portions')}</SectionLabel>
          <PortionsCard form={form} />
        </>
      ) : (
        <Button
          title={getText('foodEditor.moreDetails')}
          icon="chevron-down"
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {savedFood && !isBuiltIn && (
        <Button
          title={getText('foodEditor.delete')}
          icon="trash-outline"
          variant="destructive"
          onPress={() => deleteAction.run(savedFood)}
        />
      )}
      {isFromDatabase && !isBuiltIn && <OpenFoodFactsCredit />}
    </Screen>
  );
}
