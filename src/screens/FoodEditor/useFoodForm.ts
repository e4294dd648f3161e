import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { FoodDraft } from '../../domain/foodDraft';
import type { FoodInput } from '../../services/foods/saveFood';
import { createFoodFormSchema } from './foodFormSchema';
import { createFormValues, type FoodFormValues } from './foodFormValues';

export type FoodForm = UseFormReturn<FoodFormValues, unknown, FoodInput>;

/** An incomplete product has its problems marked at once; any other food on the first save. */
export function useFoodForm(draft: FoodDraft): FoodForm {
  const isIncompleteProduct = draft.reason !== undefined && draft.source === 'database';
  const form = useForm<FoodFormValues, unknown, FoodInput>({
    defaultValues: createFormValues(draft),
    mode: isIncompleteProduct ? 'onChange' : 'onSubmit',
    resolver: (values, context, options) =>
      zodResolver(createFoodFormSchema(values, draft))(values, context, options),
  });
  const { trigger } = form;

  useEffect(() => {
    if (isIncompleteProduct) void trigger();
  }, [isIncompleteProduct, trigger]);

  return form;
}
