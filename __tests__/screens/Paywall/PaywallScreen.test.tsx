import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { createScreenCallback } from '../../../src/navigation/screenCallback';
import type { PurchaseResult } from '../../../src/services/billing/billing';
import { isPro } from '../../../src/services/billing/entitlement';
import type { Services } from '../../../src/services/services';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { chooseOption, pressButton } from '../../support/userActions';

const PURCHASE: PurchaseResult = {
  status: 'purchased',
  entitlement: { pro: true, expiresAt: null, checkedAt: '2027-01-14T08:30:00.000Z' },
};

/** `onUnlocked` returns the name of the route that was current when it ran. */
async function openPaywall(services: Services) {
  const onUnlocked = jest.fn(() => navigationRef.getCurrentRoute()?.name);
  await renderApp(services);
  await openScreen('Paywall', { onUnlocked: createScreenCallback(onUnlocked) });
  return onUnlocked;
}

async function pressSubscribe() {
  await screen.findByText('Yearly');
  await pressButton('Subscribe');
}

/** The store answers `purchase` only when `resolvePurchase` is called. */
async function createServicesWithDeferredPurchase() {
  const services = await createOnboardedServices();
  let resolveResult: (result: PurchaseResult) => void;
  const result = new Promise<PurchaseResult>((resolve) => (resolveResult = resolve));
  const purchase = jest.fn(() => result);
  return {
    services: { ...services, billing: { ...services.billing, purchase } },
    purchase,
    resolvePurchase: () => act(async () => resolveResult(PURCHASE)),
  };
}

describe('the Paywall', () => {
  it('closes and then runs onUnlocked after a purchase', async () => {
    const onUnlocked = await openPaywall(await createOnboardedServices());

    await pressSubscribe();

    await waitFor(() => expect(onUnlocked).toHaveReturnedWith('Today'));
  });

  it('buys the selected product once on a double tap', async () => {
    const { services, purchase } = await createServicesWithDeferredPurchase();
    await openPaywall(services);
    await chooseOption(/Monthly/);

    await pressSubscribe();
    await pressSubscribe();

    expect(purchase.mock.calls).toEqual([['pro_monthly']]);
  });

  it('unlocks Pro without running onUnlocked when it was closed during the purchase', async () => {
    const { services, resolvePurchase } = await createServicesWithDeferredPurchase();
    const onUnlocked = await openPaywall(services);
    await pressSubscribe();
    await pressButton('Close');

    await resolvePurchase();

    expect(await screen.findByText('Pro is unlocked')).toBeOnTheScreen();
    expect(await isPro(services)).toBe(true);
    expect(onUnlocked).not.toHaveBeenCalled();
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['refuse', /The store declined/],
  ] as const)('stays open with a message in store mode %s', async (store, expectedMessage) => {
    await openPaywall(await createOnboardedServices({ store }));

    await pressSubscribe();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('runs onUnlocked after a restore', async () => {
    const services = await createOnboardedServices();
    const onUnlocked = await openPaywall(services);
    await services.billing.setMode('pro');

    await pressButton('Restore');

    await waitFor(() => expect(onUnlocked).toHaveBeenCalledTimes(1));
  });

  it('says that there is nothing to restore', async () => {
    await openPaywall(await createOnboardedServices());

    await pressButton('Restore');

    expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
  });

  it('loads the products after a reconnect', async () => {
    const services = await createOnboardedServices();
    services.network.setOnline(false);
    await openPaywall(services);
    await screen.findByText(/You’re offline/);

    await act(async () => services.network.setOnline(true));

    expect(await screen.findByText('Yearly')).toBeOnTheScreen();
  });

  it('loads the products on Retry once the store is available', async () => {
    const services = await createOnboardedServices({ store: 'unavailable' });
    await openPaywall(services);
    await screen.findByText(/The store is unavailable/);
    await services.billing.setMode('free');

    await pressButton('Retry');

    expect(await screen.findByText('Yearly')).toBeOnTheScreen();
  });

  it('shows the expiry and no Subscribe button to a Pro user', async () => {
    await openPaywall(await createOnboardedServices({ store: 'pro' }));

    expect(await screen.findByText('Active until 14 Jan 2028')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});
