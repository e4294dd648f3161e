import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProStatus } from '../../hooks/useProStatus';
import { getText } from '../../localization/text';
import { runScreenCallback, type ScreenCallback } from '../../navigation/screenCallback';
import {
  purchasePro,
  restorePro,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../services/billing/purchases';

type Outcome = PurchaseOutcome | RestoreOutcome;
type PaywallStatus = 'pro' | 'offline' | 'loading' | 'storeUnavailable' | 'ready';

export type Paywall = ReturnType<typeof usePaywall>;

export function usePaywall(onUnlocked: ScreenCallback<void> | undefined) {
  const services = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const proStatus = useProStatus();
  const [selectedProductId, selectProduct] = useState<string | null>(null);
  const [failure, setFailure] = useState<Exclude<Outcome, 'unlocked'> | null>(null);
  const productsQuery = useQuery({
    queryKey: ['billingProducts'],
    queryFn: () => services.billing.getProducts(),
    enabled: isOnline && !proStatus.isPro,
  });
  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === selectedProductId) ?? products[0];

  function getStatus(): PaywallStatus {
    if (proStatus.isPro) return 'pro';
    if (!isOnline) return 'offline';
    if (selectedProduct) return 'ready';
    return productsQuery.isPending ? 'loading' : 'storeUnavailable';
  }

  function resumeTask(): void {
    // The store can answer after the user has left this screen.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    runScreenCallback(onUnlocked, undefined);
  }

  async function runStoreRequest(sendRequest: () => Promise<Outcome>): Promise<void> {
    setFailure(null);
    const outcome = await sendRequest();
    if (outcome !== 'unlocked') return setFailure(outcome);
    showToast(getText('paywall.unlocked'));
    resumeTask();
  }

  return {
    status: getStatus(),
    proStatus,
    products,
    selectedProduct,
    selectProduct,
    failure,
    resumeTask,
    reloadProducts: () => void productsQuery.refetch(),
    purchaseAction: useAction((productId: string) =>
      runStoreRequest(() => purchasePro(services, productId)),
    ),
    restoreAction: useAction(() => runStoreRequest(() => restorePro(services))),
  };
}
