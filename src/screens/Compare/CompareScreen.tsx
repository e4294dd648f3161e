import { useIsPro } from '../../hooks/usePro';
import type { ScreenProps } from '../../navigation/routes';
import { CompareLocked } from './CompareStates';
import { ProductComparison } from './ProductComparison';
import { SwapComparison } from './SwapComparison';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { swap } = route.params;
  if (!useIsPro()) return <CompareLocked />;
  return swap ? <SwapComparison swap={swap} /> : <ProductComparison />;
}
