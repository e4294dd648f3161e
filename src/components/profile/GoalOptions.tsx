import { findGoalCaution, type GoalCautionInput } from '../../domain/goalCaution';
import { GOALS, type Profile } from '../../domain/records/profile';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { getText } from '../../localization/text';
import { OptionCard } from '../base/OptionCard';
import { Column } from '../base/Stack';
import { Notice } from '../feedback/Notice';

interface GoalOptionsProps {
  value: Profile['goal'] | null;
  /** Decides whether the selected goal gets a caution. */
  body: Omit<GoalCautionInput, 'goal'>;
  onChange: (goal: Profile['goal']) => void;
}

export function GoalOptions({ value, body, onChange }: GoalOptionsProps) {
  const currentYear = useCurrentYear();
  const caution = value && findGoalCaution({ ...body, goal: value }, currentYear);
  return (
    <>
      <Column role="radiogroup" aria-label={getText('profile.goal')} gap="md">
        {GOALS.map((goal) => (
          <OptionCard
            key={goal}
            title={getText(`profile.goals.${goal}.title`)}
            subtitle={getText(`profile.goals.${goal}.subtitle`)}
            isSelected={goal === value}
            onPress={() => onChange(goal)}
          />
        ))}
      </Column>
      {caution && <Notice tone="warning" message={getText(`profile.cautions.${caution}`)} />}
    </>
  );
}
