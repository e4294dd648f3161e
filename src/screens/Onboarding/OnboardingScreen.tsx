import { Button } from '../../components/base/Button';
import { ActivityOptions } from '../../components/profile/ActivityOptions';
import { GoalOptions } from '../../components/profile/GoalOptions';
import { TargetChooser } from '../../components/targets/TargetChooser';
import { getText } from '../../localization/text';
import { BodyStep } from './BodyStep';
import { StepFrame } from './StepFrame';
import { useOnboarding } from './useOnboarding';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen() {
  const onboarding = useOnboarding();
  const { step, body, activity, goal, moveStep, finishAction } = onboarding;
  if (step === 'welcome') return <WelcomeStep onStart={onboarding.startQuestions} />;

  const title = getText('common.continue');
  const footers = {
    body: <Button title={title} onPress={onboarding.submitBodyAction.run} />,
    activity: <Button title={title} isDisabled={!activity} onPress={() => moveStep(1)} />,
    goal: <Button title={title} isDisabled={!goal} onPress={() => moveStep(1)} />,
    targets: (
      <Button
        title={getText('onboarding.finish')}
        isLoading={finishAction.isPending}
        onPress={finishAction.run}
      />
    ),
  };

  return (
    <StepFrame step={step} onBack={() => moveStep(-1)} footer={footers[step]}>
      {step === 'body' && <BodyStep state={onboarding.bodyStep} />}
      {step === 'activity' && (
        <ActivityOptions value={activity} onChange={onboarding.setActivity} />
      )}
      {step === 'goal' && body && (
        <GoalOptions value={goal} body={body} onChange={onboarding.setGoal} />
      )}
      {step === 'targets' && <TargetChooser form={onboarding.targetsForm} />}
    </StepFrame>
  );
}
