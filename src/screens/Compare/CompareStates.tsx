import { LoadingState } from '../../components/feedback/LoadingState';
import { LockedState } from '../../components/feedback/LockedState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';

export function CompareLoading() {
  return (
    <Screen header={<ScreenHeader title={getText('compare.title')} />}>
      <LoadingState />
    </Screen>
  );
}

export function CompareLocked() {
  return (
    <Screen header={<ScreenHeader title={getText('compare.title')} />}>
      <LockedState
        title={getText('compare.lockedTitle')}
        message={getText('compare.lockedMessage')}
      />
    </Screen>
  );
}
