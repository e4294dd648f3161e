import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Stack';
import { Heading, Text } from '../../components/base/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { FeatureList } from '../../components/layout/FeatureList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { PaywallFooter } from './PaywallFooter';
import { ProductOptions } from './ProductOptions';
import { usePaywall } from './usePaywall';

const FEATURES = [
  { name: 'coach', icon: 'compass-outline' },
  { name: 'estimate', icon: 'sparkles-outline' },
  { name: 'compare', icon: 'swap-horizontal-outline' },
  { name: 'pantry', icon: 'basket-outline' },
  { name: 'backup', icon: 'cloud-done-outline' },
] as const;

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const paywall = usePaywall(route.params.onUnlocked);
  const { status, proStatus, purchaseAction, restoreAction } = paywall;
  const isPro = status === 'pro';
  const restoreButton = (
    <Button
      title={getText('paywall.restore')}
      variant="plain"
      isCompact
      isDisabled={status === 'offline' || purchaseAction.isPending}
      isLoading={restoreAction.isPending}
      onPress={restoreAction.run}
    />
  );

  return (
    <Screen
      header={<ScreenHeader isDismissible actions={!isPro && restoreButton} />}
      footer={<PaywallFooter paywall={paywall} />}
    >
      <Column gap="xs">
        <Heading variant="title">
          {getText('about.appName')}{' '}
          <Text variant="title" color="primary">
            {getText('common.pro')}
          </Text>
        </Heading>
        <Text color="textSecondary">
          {getText(isPro ? 'paywall.alreadyPro' : 'paywall.subtitle')}
        </Text>
      </Column>
      {isPro && <Notice icon="checkmark-circle" message={proStatus.summary} />}
      {!isPro && proStatus.expiryText && (
        <Notice message={getText('paywall.lapsed', { date: proStatus.expiryText })} />
      )}
      <FeatureList
        features={FEATURES.map(({ name, icon }) => ({
          icon,
          title: getText(`paywall.features.${name}.title`),
          subtitle: getText(`paywall.features.${name}.subtitle`),
        }))}
      />
      {status === 'loading' && <LoadingState />}
      {status === 'ready' && <ProductOptions paywall={paywall} />}
    </Screen>
  );
}
