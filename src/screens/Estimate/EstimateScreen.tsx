import type { ScreenProps } from '../../navigation/routes';
import { InputStep } from './InputStep';
import { ReviewStep } from './ReviewStep';
import { useEstimate } from './useEstimate';

export function EstimateScreen(props: ScreenProps<'Estimate'>) {
  const estimate = useEstimate();
  return estimate.draft ? (
    <ReviewStep {...props} draft={estimate.draft} onChangeInput={estimate.discardDraft} />
  ) : (
    <InputStep estimate={estimate} />
  );
}
