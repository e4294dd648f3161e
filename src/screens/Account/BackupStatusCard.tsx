import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Card } from '../../components/base/Card';
import { Icon, type IconName } from '../../components/base/Icon';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading } from '../../components/base/Text';
import { formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { SyncState } from '../../services/sync/syncState';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { BackupPhase } from './useBackupPhase';

const APPEARANCES: Record<BackupPhase, { icon: IconName; tone: 'primary' | 'warning' }> = {
  synced: { icon: 'cloud-done-outline', tone: 'primary' },
  syncing: { icon: 'sync-outline', tone: 'primary' },
  pending: { icon: 'cloud-upload-outline', tone: 'primary' },
  restoring: { icon: 'cloud-download-outline', tone: 'primary' },
  notSetUp: { icon: 'cloud-outline', tone: 'primary' },
  partial: { icon: 'cloud-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'cloud-offline-outline', tone: 'warning' },
  paused: { icon: 'pause-outline', tone: 'warning' },
};

interface BackupStatusCardProps {
  phase: BackupPhase;
  restoreProgress: SyncState['restoreProgress'];
}

export function BackupStatusCard({ phase, restoreProgress }: BackupStatusCardProps) {
  const styles = useStyles();
  const { icon, tone } = APPEARANCES[phase];
  const backgroundColor = useColors()[`${tone}Container`];

  return (
    <Card>
      <Row gap="md" aria-live="polite">
        <View style={[styles.iconTile, { backgroundColor }]}>
          <Icon name={icon} size={26} color={tone} />
        </View>
        <Column isFlexible>
          <Heading>{getText(`account.status.${phase}.title`)}</Heading>
          <Caption>{getText(`account.status.${phase}.message`)}</Caption>
        </Column>
      </Row>
      {phase !== 'paused' && restoreProgress && restoreProgress.totalCount > 0 && (
        <Column gap="xs">
          <ProgressBar fraction={restoreProgress.receivedCount / restoreProgress.totalCount} />
          <Caption isTabular>
            {getText('account.progress', {
              received: formatNumber(restoreProgress.receivedCount),
              total: formatNumber(restoreProgress.totalCount),
            })}
          </Caption>
        </Column>
      )}
    </Card>
  );
}

const useStyles = makeStyles({
  iconTile: {
    width: 52,
    height: 52,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
