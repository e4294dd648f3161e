import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { showToast } from '../../components/feedback/toasts';
import { createBodySchema, formatInputHeight } from '../../components/profile/bodySchema';
import { useServices } from '../../context/ServicesContext';
import { profileSchema, type Profile } from '../../domain/records/profile';
import { useAction } from '../../hooks/useAction';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSettings } from '../../hooks/useSettings';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { updateProfile } from '../../services/profile/updateProfile';
import { askConfirmation } from '../../stores/dialogStore';

const choicesSchema = profileSchema.pick({ activity: true, goal: true, goalRatePctPerWeek: true });

function askToReviewTargets(): Promise<boolean> {
  return askConfirmation({
    title: getText('profile.review.title'),
    message: getText('profile.review.message'),
    confirmLabel: getText('profile.review.confirm'),
    cancelLabel: getText('profile.review.cancel'),
  });
}

export function useProfileForm(profile: Profile, navigation: ScreenProps<'Profile'>['navigation']) {
  const services = useServices();
  const { unitSystem } = useSettings();
  const bodySchema = createBodySchema(unitSystem, useCurrentYear());
  const form = useForm({
    resolver: zodResolver(bodySchema.extend(choicesSchema.shape)),
    defaultValues: {
      ...choicesSchema.parse(profile),
      sex: profile.sex,
      birthYear: String(profile.birthYear),
      height: formatInputHeight(profile.heightCm),
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);
  const [birthYearText, heightText] = useWatch({
    control: form.control,
    name: ['birthYear', 'height'],
  });
  const isHeightEdited = Object.values(dirtyFields.height ?? {}).some(Boolean);

  const saveAction = useAction(
    form.handleSubmit(async ({ height, ...answers }) => {
      // The prefilled text is rounded, so parsing it would change an unedited height.
      const heightCm = isHeightEdited ? height : profile.heightCm;
      const { affectsTargets } = await updateProfile(services, { ...answers, heightCm });
      disableGuard();
      if (affectsTargets && (await askToReviewTargets())) {
        navigation.replace('TargetsEditor', { isReview: true });
        return;
      }
      showToast(getText('profile.saved'));
      navigation.goBack();
    }),
  );

  return {
    form,
    unitSystem,
    saveAction,
    /** The typed values, or the saved ones while the text is invalid. */
    birthYear: bodySchema.shape.birthYear.safeParse(birthYearText).data ?? profile.birthYear,
    heightCm: bodySchema.shape.height.safeParse(heightText).data ?? profile.heightCm,
  };
}
