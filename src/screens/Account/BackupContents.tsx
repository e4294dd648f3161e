import { useNavigation } from '@react-navigation/native';

import { ProLockBadge } from '../../components/base/Badge';
import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { useIsPro } from '../../hooks/usePro';
import { formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';

function getProSubtitle(isPro: boolean, proPendingCount: number): string {
  if (proPendingCount > 0) {
    return getText('account.contents.proWaiting', {
      count: proPendingCount,
      total: formatNumber(proPendingCount),
    });
  }
  return getText(isPro ? 'account.contents.proIncluded' : 'account.contents.proLocked');
}

export function BackupContents({ proPendingCount = 0 }: { proPendingCount?: number }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <>
      <SectionLabel>{getText('account.contents.title')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="book-outline"
          title={getText('account.contents.free')}
          subtitle={getText('account.contents.freeDetail')}
        />
        <ListRow
          icon="restaurant-outline"
          title={getText('account.contents.pro')}
          subtitle={getProSubtitle(isPro, proPendingCount)}
          trailing={!isPro && <ProLockBadge />}
          onPress={isPro ? undefined : () => navigation.navigate('Paywall', {})}
        />
      </ListCard>
    </>
  );
}
