import { FormProvider, useController } from 'react-hook-form';

import { Card, ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { LoadingState } from '../../components/feedback/LoadingState';
import { SaveButton } from '../../components/form/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { ActivityOptions } from '../../components/profile/ActivityOptions';
import { BodyFields } from '../../components/profile/BodyFields';
import { GoalOptions } from '../../components/profile/GoalOptions';
import type { Profile } from '../../domain/records/profile';
import { getWeightUnit } from '../../domain/units';
import { useProfile } from '../../hooks/useProfile';
import { useTrendKg } from '../../hooks/useTrendKg';
import { formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { GoalRateCard } from './GoalRateCard';
import { useProfileForm } from './useProfileForm';

interface ProfileFormProps extends Pick<ScreenProps<'Profile'>, 'navigation'> {
  profile: Profile;
  trendKg: number | null;
}

function ProfileForm({ profile, trendKg, navigation }: ProfileFormProps) {
  const { form, unitSystem, saveAction, birthYear, heightCm } = useProfileForm(profile, navigation);
  const { control } = form;
  const goal = useController({ control, name: 'goal' }).field;
  const goalRate = useController({ control, name: 'goalRatePctPerWeek' }).field;
  const activity = useController({ control, name: 'activity' }).field;
  const goalWeightText = profile.goalWeightKg
    ? formatWeight(profile.goalWeightKg, getWeightUnit(unitSystem))
    : getText('profile.goalWeightUnset');

  return (
    <Screen
      header={<ScreenHeader title={getText('profile.title')} />}
      footer={<SaveButton action={saveAction} />}
    >
      <SectionLabel>{getText('profile.goal')}</SectionLabel>
      <GoalOptions
        value={goal.value}
        body={{ birthYear, heightCm, weightKg: trendKg }}
        onChange={goal.onChange}
      />
      {goal.value !== 'maintain' && (
        <GoalRateCard value={goalRate.value} trendKg={trendKg} onChange={goalRate.onChange} />
      )}
      <ListCard>
        <ListRow
          title={getText('goalWeight.title')}
          trailing={goalWeightText}
          hasChevron
          onPress={() => navigation.navigate('GoalWeight')}
        />
      </ListCard>

      <SectionLabel>{getText('profile.body')}</SectionLabel>
      <Card>
        <FormProvider {...form}>
          <BodyFields unitSystem={unitSystem} />
        </FormProvider>
      </Card>

      <SectionLabel>{getText('profile.activity')}</SectionLabel>
      <ActivityOptions value={activity.value} onChange={activity.onChange} />
    </Screen>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const profile = useProfile();
  const trendKg = useTrendKg();
  if (profile && trendKg !== undefined) {
    return <ProfileForm profile={profile} trendKg={trendKg} navigation={navigation} />;
  }
  return (
    <Screen header={<ScreenHeader title={getText('profile.title')} />}>
      <LoadingState />
    </Screen>
  );
}
