import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createTargetsValues } from '../../components/targets/targetsSchema';
import { useTargetsForm } from '../../components/targets/useTargetsForm';
import { useServices } from '../../context/ServicesContext';
import { DEFAULT_GOAL_RATE_PCT_PER_WEEK, type Profile } from '../../domain/records/profile';
import { calculateSuggestedTargets, type BodyData } from '../../domain/targets';
import { useAction } from '../../hooks/useAction';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { completeOnboarding } from '../../services/onboarding/completeOnboarding';
import { useBodyStep } from './useBodyStep';

/** A step's index is its number in the progress bar. */
export const STEPS = ['welcome', 'body', 'activity', 'goal', 'targets'] as const;

export type Step = (typeof STEPS)[number];

/** Holds the answers of every step, so that going back loses none. */
export function useOnboarding() {
  const services = useServices();
  const currentYear = useCurrentYear();
  const [step, setStep] = useState<Step>('welcome');
  const [body, setBody] = useState<Omit<BodyData, 'activity' | 'goal'> | null>(null);
  const [activity, setActivity] = useState<Profile['activity'] | null>(null);
  const [goal, setGoal] = useState<Profile['goal'] | null>(null);
  const bodyStep = useBodyStep();

  const answers = body && activity && goal && { ...body, activity, goal };
  const suggestedTargets = answers && calculateSuggestedTargets(answers, currentYear);
  const targetsForm = useTargetsForm(
    suggestedTargets,
    createTargetsValues(suggestedTargets, 'suggested_start'),
  );

  function moveStep(offset: 1 | -1): void {
    Keyboard.dismiss();
    setStep(STEPS[STEPS.indexOf(step) + offset] ?? step);
  }

  useAndroidBack(step !== 'welcome', () => moveStep(-1));

  const submitBodyAction = useAction(
    bodyStep.form.handleSubmit(({ sex, birthYear, height, weight }) => {
      setBody({ sex, birthYear, heightCm: height, weightKg: weight });
      moveStep(1);
    }),
  );

  const finishAction = useAction(
    targetsForm.handleSubmit(async (targetChoice) => {
      if (!answers) return;
      const { weightKg, ...profile } = answers;
      await completeOnboarding(services, {
        ...targetChoice,
        profile: { ...profile, goalRatePctPerWeek: DEFAULT_GOAL_RATE_PCT_PER_WEEK },
        weightKg,
        unitSystem: bodyStep.unitSystem,
      });
    }),
  );

  function startQuestions(): void {
    bodyStep.prefillWeight();
    moveStep(1);
  }

  return {
    step,
    moveStep,
    startQuestions,
    bodyStep,
    submitBodyAction,
    body,
    activity,
    setActivity,
    goal,
    setGoal,
    targetsForm,
    finishAction,
  };
}
