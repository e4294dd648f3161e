import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/feedback/Notice';
import { useServices } from '../../context/ServicesContext';
import { runAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getText } from '../../localization/text';
import type { EstimateProblem } from './useEstimate';

/** Also shows what would make the next request fail, before the user types anything. */
export function ProblemNotice({ problem: lastProblem }: { problem: EstimateProblem | null }) {
  const navigation = useNavigation();
  const { apiUrl, links } = useServices();
  const isOnline = useIsOnline();

  function findProblem(): EstimateProblem | null {
    if (lastProblem && lastProblem !== 'offline') return lastProblem;
    if (apiUrl === null) return 'notConfigured';
    return isOnline ? null : 'offline';
  }

  const problem = findProblem();
  if (!problem) return null;

  const actions: Partial<Record<EstimateProblem, { label: string; onPress: () => void }>> = {
    photoDenied: {
      label: getText('common.openSettings'),
      onPress: () => void runAction(() => links.openSystemSettings()),
    },
    proRefused: {
      label: getText('estimate.checkPro'),
      onPress: () => navigation.navigate('Paywall', {}),
    },
  };
  return (
    <Notice
      tone={problem === 'failed' ? 'error' : 'warning'}
      icon={problem === 'offline' ? 'cloud-offline-outline' : undefined}
      message={getText(`estimate.problems.${problem}`)}
      action={actions[problem]}
    />
  );
}
