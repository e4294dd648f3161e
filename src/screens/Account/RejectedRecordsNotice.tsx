import { Notice } from '../../components/feedback/Notice';
import { useServices } from '../../context/ServicesContext';
import type { VersionedRecord } from '../../db/repositories/recordVersions';
import { useAction } from '../../hooks/useAction';
import { formatDate } from '../../localization/formatDates';
import { formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { retryRejectedRecords } from '../../services/account/cloudData';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { requestSync } from '../../stores/syncStore';

function describeRecord({ version, record }: VersionedRecord): string {
  const name =
    record && 'name' in record ? record.name : getText(`account.rejected.types.${version.type}`);
  if (!record || !('date' in record)) return name;
  return getText('account.rejected.dated', { name, date: formatDate(record.date, 'withYear') });
}

export function RejectedRecordsNotice({ records, totalCount }: SyncStatus['rejections']) {
  const services = useServices();
  const retryAction = useAction(() => retryRejectedRecords(services).then(requestSync));

  if (totalCount === 0) return null;
  const names = records.map(describeRecord).join(', ');
  return (
    <Notice
      tone="warning"
      message={getText('account.rejected.message', {
        count: totalCount,
        total: formatNumber(totalCount),
        names,
      })}
      action={{ label: getText('common.retry'), onPress: retryAction.run }}
    />
  );
}
