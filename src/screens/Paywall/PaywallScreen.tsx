import { makeStyles } from '@rneui/themed';

import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Stack';
import { Heading, Text } from '../../components/base/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { FeatureList } from '../../components/layout/FeatureList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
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
  const styles = useStyles();
  const paywall = usePaywall(route.params.onUnlocked);
  const { status, proStatus, purchaseAction, restoreAction } = paywall;
  const isPro = status === 'pro';
  // In a short window the feature list would push the plans below the footer.
  const hasPlansFirst = useIsShortWindow();
  const plans = (
    <>
      {status === 'loading' && <LoadingState />}
      {status === 'ready' && <ProductOptions paywall={paywall} />}
    </>
  );
  const restoreButton = (
    <Button
      title={getText('paywall.restore')}
      variant="plain"
      isCompact
      isDisabled={status === 'offline' || purchaseAction.isPending}
      isLoading={restoreAction.isPending}
      onPress={restoreAction.run}
      style={styles.restoreButton}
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
      {hasPlansFirst && plans}
      <FeatureList
        features={FEATURES.map(({ name, icon }) => ({
          icon,
          title: getText(`paywall.features.${name}.title`),
          subtitle: getText(`paywall.features.${name}.subtitle`),
        }))}
      />
      {!hasPlansFirst && plans}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // Offsets the button's padding, so that its title ends at the gutter.
  restoreButton: { marginRight: -spacing.md },
}));
