import { ACTIVITY_FACTORS, type Profile } from '../../domain/records/profile';
import { getText } from '../../localization/text';
import { OptionCard } from '../base/OptionCard';
import { Column } from '../base/Stack';

const ACTIVITY_NAMES = {
  1.2: 'sedentary',
  1.375: 'light',
  1.55: 'moderate',
  1.725: 'high',
} as const;

interface ActivityOptionsProps {
  value: Profile['activity'] | null;
  onChange: (activity: Profile['activity']) => void;
}

export function ActivityOptions({ value, onChange }: ActivityOptionsProps) {
  return (
    <Column role="radiogroup" aria-label={getText('profile.activity')} gap="md">
      {ACTIVITY_FACTORS.map((activity) => (
        <OptionCard
          key={activity}
          title={getText(`profile.activities.${ACTIVITY_NAMES[activity]}.title`)}
          subtitle={getText(`profile.activities.${ACTIVITY_NAMES[activity]}.subtitle`)}
          isSelected={activity === value}
          onPress={() => onChange(activity)}
        />
      ))}
    </Column>
  );
}
