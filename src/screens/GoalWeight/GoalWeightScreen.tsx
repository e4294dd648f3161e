import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { LoadingState } from '../../components/feedback/LoadingState';
import { showUndoToast } from '../../components/feedback/toasts';
import { NumberField } from '../../components/form/FormField';
import { SaveButton } from '../../components/form/SaveButton';
import { createWeightSchema, formatInputWeight } from '../../components/form/weightSchema';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { useWeightUnit } from '../../hooks/useSettings';
import { getText } from '../../localization/text';
import { setGoalWeight } from '../../services/weight/weighIns';

function GoalWeightForm({ goalWeightKg }: { goalWeightKg: number | null }) {
  const services = useServices();
  const navigation = useNavigation();
  const unit = useWeightUnit();
  const title = getText('goalWeight.title');
  const form = useForm({
    resolver: zodResolver(z.object({ weight: createWeightSchema(unit) })),
    defaultValues: { weight: formatInputWeight(goalWeightKg, unit) },
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveAndClose(kg: number | null) {
    await setGoalWeight(services, kg);
    disableGuard();
    navigation.goBack();
  }

  const saveAction = useAction(form.handleSubmit(({ weight }) => saveAndClose(weight)));
  const removeAction = useAction(async () => {
    await saveAndClose(null);
    showUndoToast(getText('common.removed', { name: title }), () =>
      setGoalWeight(services, goalWeightKg),
    );
  });

  return (
    <Screen header={<ScreenHeader title={title} />} footer={<SaveButton action={saveAction} />}>
      <Card>
        <NumberField
          control={form.control}
          name="weight"
          label={title}
          suffix={getText(`units.${unit}`)}
          hint={getText('goalWeight.hint')}
          autoFocus
          onSubmitEditing={() => saveAction.run()}
        />
      </Card>
      {goalWeightKg !== null && (
        <Button
          title={getText('goalWeight.remove')}
          variant="destructive"
          icon="trash-outline"
          onPress={removeAction.run}
        />
      )}
    </Screen>
  );
}

export function GoalWeightScreen() {
  const profile = useProfile();
  if (profile) return <GoalWeightForm goalWeightKg={profile.goalWeightKg} />;
  return (
    <Screen header={<ScreenHeader title={getText('goalWeight.title')} />}>
      <LoadingState />
    </Screen>
  );
}
