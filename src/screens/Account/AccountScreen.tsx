import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Stack';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { useServices } from '../../context/ServicesContext';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { AccountFrame } from './AccountFrame';
import { BackupOverview } from './BackupOverview';
import { OwnerChoice } from './OwnerChoice';
import { SetupChoice } from './SetupChoice';
import { SignInFlow } from './SignInFlow';
import { useSyncStatus } from './useSyncStatus';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { apiUrl } = useServices();
  const status = useSyncStatus();

  if (apiUrl === null) {
    return (
      <AccountFrame
        footer={
          <Button
            title={getText('account.noServer.action')}
            onPress={() => navigation.navigate('YourData')}
          />
        }
      >
        <Column isFlexible justify="center">
          <EmptyState
            icon="cloud-offline-outline"
            title={getText('account.noServer.title')}
            message={getText('account.noServer.message')}
          />
        </Column>
      </AccountFrame>
    );
  }
  if (!status) {
    return (
      <AccountFrame>
        <LoadingState />
      </AccountFrame>
    );
  }

  const { session, owner, expiredSessionEmail } = status.state;
  if (!session) return <SignInFlow expiredSessionEmail={expiredSessionEmail} />;
  if (owner && owner.userId !== session.userId)
    return <OwnerChoice email={session.email} ownerEmail={owner.email} />;
  if (status.setupConflict) return <SetupChoice conflict={status.setupConflict} />;
  return <BackupOverview email={session.email} status={status} />;
}
