import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';

import { Button } from '../../components/base/Button';
import { Column, Row } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { getText } from '../../localization/text';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { formatPrice } from './formatPrice';
import { StoreUnavailable } from './StoreUnavailable';
import type { Paywall } from './usePaywall';

const FAILURE_TONES = {
  cancelled: 'primary',
  nothingToRestore: 'warning',
  refused: 'error',
  unconfirmed: 'error',
  unavailable: 'error',
} as const;

function LegalLinks() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (['terms', 'privacy'] as const).map((name) => (
    <Touchable
      key={name}
      role="link"
      onPress={() => navigation.navigate('Article', { name })}
      style={styles.link}
    >
      <Caption style={styles.linkText}>{getText(`articles.${name}.title`)}</Caption>
    </Touchable>
  ));
}

function PrimaryAction({ paywall }: { paywall: Paywall }) {
  const { status, selectedProduct, purchaseAction, restoreAction } = paywall;
  if (status === 'pro') {
    return <Button title={getText('common.continue')} onPress={paywall.resumeTask} />;
  }
  if (status === 'storeUnavailable') return <StoreUnavailable paywall={paywall} />;
  return (
    <>
      {status === 'offline' && (
        <Notice tone="warning" icon="cloud-offline-outline" message={getText('paywall.offline')} />
      )}
      <Button
        title={getText('paywall.subscribe')}
        isDisabled={status !== 'ready' || restoreAction.isPending}
        isLoading={purchaseAction.isPending}
        onPress={() => selectedProduct && purchaseAction.run(selectedProduct.id)}
      />
    </>
  );
}

/** Notices are here, beside the action, because the body scrolls on a small screen. */
export function PaywallFooter({ paywall }: { paywall: Paywall }) {
  const styles = useStyles();
  const { status, failure, selectedProduct } = paywall;
  const isFailureCurrent = failure && status !== 'pro' && status !== 'offline';
  return (
    <Column>
      <Column gap="sm">
        {isFailureCurrent && (
          <Notice tone={FAILURE_TONES[failure]} message={getText(`paywall.outcomes.${failure}`)} />
        )}
        <PrimaryAction paywall={paywall} />
      </Column>
      <Row wraps justify="center" style={styles.terms}>
        {status === 'ready' && selectedProduct && (
          <Caption>
            {getText(`paywall.periods.${selectedProduct.period}.terms`, {
              price: formatPrice(selectedProduct.price, selectedProduct.currencyCode),
            })}
          </Caption>
        )}
        <LegalLinks />
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  terms: { columnGap: spacing.md, marginBottom: -spacing.md },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkText: { textDecorationLine: 'underline' },
}));
