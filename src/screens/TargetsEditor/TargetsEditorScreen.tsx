import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/base/Button';
import { Caption } from '../../components/base/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/toasts';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { TargetChooser } from '../../components/targets/TargetChooser';
import type { TargetsValues } from '../../components/targets/targetsSchema';
import { useTargetsForm } from '../../components/targets/useTargetsForm';
import { useServices } from '../../context/ServicesContext';
import type { Targets } from '../../domain/records/targetSet';
import { calculateSuggestedTargets } from '../../domain/targets';
import { useAction } from '../../hooks/useAction';
import { useCoachOverview } from '../../hooks/useCoach';
import { useCurrentTargetSet } from '../../hooks/useCurrentTargetSet';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { useTrendKg } from '../../hooks/useTrendKg';
import { formatEstimate } from '../../localization/formatEstimates';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { changeTargets } from '../../services/targets/changeTargets';
import { createInitialValues } from './initialValues';

function CoachNotice() {
  const estimate = useCoachOverview()?.estimate;
  if (estimate?.confidence !== 'ok') return null;
  const kcal = formatEstimate(estimate.expenditureKcal);
  return <Notice icon="compass-outline" message={getText('targets.coachHint', { kcal })} />;
}

function TargetsEditor(props: { suggestedTargets: Targets | null; initialValues: TargetsValues }) {
  const services = useServices();
  const navigation = useNavigation();
  const form = useTargetsForm(props.suggestedTargets, props.initialValues);
  const disableGuard = useDiscardGuard(form.isEdited);
  const saveAction = useAction(
    form.handleSubmit(async (targetChoice) => {
      const result = await changeTargets(services, targetChoice);
      showToast(getText(`targets.results.${result}`));
      disableGuard();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={getText('targets.change')} />}
      footer={
        <Button
          title={getText('targets.save')}
          isLoading={saveAction.isPending}
          onPress={saveAction.run}
        />
      }
    >
      <TargetChooser form={form} />
      {form.values.origin === 'suggested_start' && <CoachNotice />}
      <Caption align="center">{getText('targets.effectiveHint')}</Caption>
    </Screen>
  );
}

export function TargetsEditorScreen({ route }: ScreenProps<'TargetsEditor'>) {
  const profile = useProfile();
  const currentSet = useCurrentTargetSet();
  const weightKg = useTrendKg();
  const currentYear = useCurrentYear();
  if (!profile || !currentSet || weightKg === undefined) {
    return (
      <Screen header={<ScreenHeader title={getText('targets.change')} />}>
        <LoadingState />
      </Screen>
    );
  }

  const suggestedTargets =
    weightKg === null ? null : calculateSuggestedTargets({ ...profile, weightKg }, currentYear);
  const isReview = route.params.isReview ?? false;
  return (
    <TargetsEditor
      suggestedTargets={suggestedTargets}
      initialValues={createInitialValues(currentSet, suggestedTargets, isReview)}
    />
  );
}
