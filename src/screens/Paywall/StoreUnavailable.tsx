import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/base/Button';
import { Notice } from '../../components/feedback/Notice';
import { useServices } from '../../context/ServicesContext';
import { useLocalValue } from '../../hooks/useLocalValue';
import { getText } from '../../localization/text';
import { SYNC_STATE } from '../../services/sync/syncState';
import type { Paywall } from './usePaywall';

/** Without a store, Pro can still come from the account, so the next step depends on the session. */
export function StoreUnavailable({ paywall }: { paywall: Paywall }) {
  const navigation = useNavigation();
  const { apiUrl } = useServices();
  const sessionState = useLocalValue(SYNC_STATE)?.session ? 'signedIn' : 'signedOut';
  const accountState = apiUrl ? sessionState : 'noServer';

  return (
    <>
      {!paywall.failure && (
        <Notice
          tone="warning"
          message={getText(`paywall.storeUnavailable.${accountState}`)}
          action={{ label: getText('common.retry'), onPress: paywall.reloadProducts }}
        />
      )}
      {accountState === 'signedOut' && (
        <Button title={getText('paywall.signIn')} onPress={() => navigation.navigate('Account')} />
      )}
      {accountState === 'signedIn' && (
        <Button
          title={getText('paywall.checkAccount')}
          isLoading={paywall.restoreAction.isPending}
          onPress={paywall.restoreAction.run}
        />
      )}
      {accountState === 'noServer' && (
        <Button title={getText('paywall.notNow')} onPress={() => navigation.goBack()} />
      )}
    </>
  );
}
