import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { Notice } from '../../components/feedback/Notice';
import { DateButton } from '../../components/form/DateButton';
import { NumberField } from '../../components/form/FormField';
import { SaveButton } from '../../components/form/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { WeighIn } from '../../domain/records/weighIn';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { useToday } from '../../stores/dateStore';
import { useWeighInForm } from './useWeighInForm';

interface WeighInFormProps {
  /** Null when the form adds a weigh-in. */
  weighIn: WeighIn | null;
  latestWeighIn: WeighIn | null;
}

export function WeighInForm({ weighIn, latestWeighIn }: WeighInFormProps) {
  const today = useToday();
  const unit = useWeightUnit();
  const { form, date, replacedWeighIn, saveAction, deleteAction } = useWeighInForm(weighIn, unit);
  const title = getText(weighIn ? 'weighInEditor.editTitle' : 'weighInEditor.addTitle');
  const hint =
    !weighIn && latestWeighIn
      ? getText('weighInEditor.latest', { weight: formatWeight(latestWeighIn.kg, unit) })
      : undefined;

  return (
    <Screen header={<ScreenHeader title={title} />} footer={<SaveButton action={saveAction} />}>
      <Card>
        <NumberField
          control={form.control}
          name="weight"
          label={getText('weighInEditor.weight')}
          suffix={getText(`units.${unit}`)}
          hint={hint}
          autoFocus={!weighIn}
          onSubmitEditing={() => saveAction.run()}
        />
        <Column gap="xs">
          <Caption aria-hidden>{getText('weighInEditor.date')}</Caption>
          <DateButton
            value={date}
            maxDate={today}
            onChange={(newDate) => form.setValue('date', newDate, { shouldDirty: true })}
          />
        </Column>
      </Card>
      {replacedWeighIn && (
        <Notice
          message={getText('weighInEditor.replaces', {
            weight: formatWeight(replacedWeighIn.kg, unit),
          })}
        />
      )}
      {weighIn && (
        <Button
          title={getText('weighInEditor.delete')}
          variant="destructive"
          icon="trash-outline"
          onPress={() => deleteAction.run(weighIn.date)}
        />
      )}
    </Screen>
  );
}
