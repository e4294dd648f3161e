import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { createTextSchema } from '../../components/form/fieldSchemas';
import { useServices } from '../../context/ServicesContext';
import { MAX_ESTIMATE_TEXT_LENGTH, MIN_ESTIMATE_TEXT_LENGTH } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import type { PhotoSource } from '../../services/device/photos';
import { ensureEstimateConsent } from '../../services/estimate/estimateConsent';
import {
  MAX_PHOTO_SIDE_PX,
  requestEstimate,
  type EstimateFailure,
  type EstimateInput,
} from '../../services/estimate/requestEstimate';
import { createRecipeDraft, type RecipeDraft } from '../../services/recipes/recipeDraft';
import { askConfirmation } from '../../stores/dialogStore';
import { suggestRecipeName } from './suggestRecipeName';

export type EstimateProblem = EstimateFailure | 'photoMissing' | 'photoDenied' | 'photoFailed';
export type InputMode = 'text' | 'photo';

const descriptionSchema = z.object({
  text: createTextSchema(MAX_ESTIMATE_TEXT_LENGTH).min(
    MIN_ESTIMATE_TEXT_LENGTH,
    getText('estimate.descriptionTooShort', { min: MIN_ESTIMATE_TEXT_LENGTH }),
  ),
});

function askForConsent(): Promise<boolean> {
  return askConfirmation({
    title: getText('estimate.consent.title'),
    message: getText('estimate.consent.message'),
    confirmLabel: getText('estimate.consent.confirm'),
  });
}

export type Estimate = ReturnType<typeof useEstimate>;

/** The description and the photo outlive every request, so a failure loses neither. */
export function useEstimate() {
  const services = useServices();
  const form = useForm({ resolver: zodResolver(descriptionSchema), defaultValues: { text: '' } });
  const [mode, setMode] = useState<InputMode>('text');
  const [jpegBase64, setJpegBase64] = useState<string | null>(null);
  const [problem, setProblem] = useState<EstimateProblem | null>(null);
  const [requestController, setRequestController] = useState<AbortController | null>(null);
  const [draft, setDraft] = useState<RecipeDraft | null>(null);

  useEffect(() => () => requestController?.abort(), [requestController]);

  async function sendInput(input: EstimateInput): Promise<void> {
    Keyboard.dismiss();
    if (!(await ensureEstimateConsent(services, askForConsent))) return;
    const controller = new AbortController();
    setProblem(null);
    setRequestController(controller);
    const result = await requestEstimate(services, input, controller.signal).finally(() =>
      setRequestController(null),
    );
    if (result.status === 'estimated') {
      const sourcePrompt = 'text' in input ? input.text : null;
      const name = suggestRecipeName(sourcePrompt);
      const { ingredients } = result;
      setDraft(createRecipeDraft({ name, ingredients, sourcePrompt, isEstimate: true }));
    } else if (result.status !== 'cancelled') {
      setProblem(result.status);
    }
  }

  const submitAction = useAction(async () => {
    if (mode === 'text') await form.handleSubmit(sendInput)();
    else if (jpegBase64) await sendInput({ imageBase64: jpegBase64 });
    else setProblem('photoMissing');
  });

  const pickPhotoAction = useAction(async (source: PhotoSource) => {
    const result = await services.photos.pickPhoto(source, MAX_PHOTO_SIDE_PX).catch(() => null);
    if (!result) setProblem('photoFailed');
    else setProblem(result.status === 'denied' ? 'photoDenied' : null);
    if (result?.status === 'picked') setJpegBase64(result.jpegBase64);
  });

  function selectMode(nextMode: InputMode): void {
    setMode(nextMode);
    setProblem(null);
  }

  return {
    form,
    mode,
    jpegBase64,
    problem,
    draft,
    isRequesting: requestController !== null,
    selectMode,
    submitInput: submitAction.run,
    pickPhoto: pickPhotoAction.run,
    removePhoto: () => setJpegBase64(null),
    cancelRequest: () => requestController?.abort(),
    discardDraft: () => setDraft(null),
  };
}
