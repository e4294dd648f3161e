import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/base/Button';
import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { useServices } from '../../context/ServicesContext';
import { toLocalDate, type LocalDate } from '../../domain/dates';
import { useAction } from '../../hooks/useAction';
import { formatRelativeDate, formatTime } from '../../localization/formatDates';
import { formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { resumeBackup } from '../../services/account/cloudData';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { useToday } from '../../stores/dateStore';
import { requestSync } from '../../stores/syncStore';
import { AccountActions } from './AccountActions';
import { AccountFrame } from './AccountFrame';
import { BackupContents } from './BackupContents';
import { BackupStatusCard } from './BackupStatusCard';
import { RejectedRecordsNotice } from './RejectedRecordsNotice';
import { useBackupPhase, type BackupPhase } from './useBackupPhase';

function formatLastBackup(lastSyncAt: string | null, today: LocalDate): string {
  if (lastSyncAt === null) return getText('account.noBackup');
  const instant = new Date(lastSyncAt);
  return getText('account.lastBackupTime', {
    date: formatRelativeDate(toLocalDate(instant), today),
    time: formatTime(instant),
  });
}

function PrimaryAction({ phase }: { phase: BackupPhase }) {
  const services = useServices();
  const navigation = useNavigation();
  const resumeAction = useAction(() => resumeBackup(services).then(requestSync));

  if (phase === 'paused') {
    return (
      <Button
        title={getText('account.resume')}
        onPress={resumeAction.run}
        isLoading={resumeAction.isPending}
      />
    );
  }
  if (phase === 'notSetUp')
    return <Button title={getText('account.setUp')} onPress={() => navigation.goBack()} />;
  return (
    <Button
      title={getText('account.syncNow')}
      onPress={requestSync}
      isLoading={phase === 'syncing' || phase === 'restoring'}
      isDisabled={phase === 'offline'}
    />
  );
}

export function BackupOverview({ email, status }: { email: string; status: SyncStatus }) {
  const today = useToday();
  const phase = useBackupPhase(status);
  return (
    <AccountFrame footer={<PrimaryAction phase={phase} />}>
      <BackupStatusCard phase={phase} restoreProgress={status.state.restoreProgress} />
      <RejectedRecordsNotice {...status.rejections} />
      <ListCard>
        <ListRow title={getText('account.signedInAs')} subtitle={email} />
        {phase !== 'notSetUp' && (
          <ListRow
            title={getText('account.lastBackup')}
            trailing={formatLastBackup(status.state.lastSyncAt, today)}
          />
        )}
        {phase !== 'notSetUp' && phase !== 'paused' && (
          <ListRow
            title={getText('account.pendingChanges')}
            trailing={formatNumber(status.pendingCount)}
          />
        )}
      </ListCard>
      <BackupContents proPendingCount={status.proPendingCount} />
      <AccountActions />
    </AccountFrame>
  );
}
