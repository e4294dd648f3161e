import { useState } from 'react';

import { Button } from '../../components/base/Button';
import { OptionCard } from '../../components/base/OptionCard';
import { Column } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../localization/formatAmounts';
import { formatDate } from '../../localization/formatDates';
import { formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import {
  resolveSetupConflict,
  type Setup,
  type SetupConflict,
  type SetupSource,
} from '../../services/sync/setupConflict';
import { requestSync } from '../../stores/syncStore';
import { AccountFrame } from './AccountFrame';

const SOURCES: SetupSource[] = ['account', 'device'];

function describeSetup({ profile, targetSets: [targetSet] }: Setup): string {
  const profileLine = getText('account.setup.profile', {
    goal: getText(`account.setup.goals.${profile.goal}`),
    birthYear: profile.birthYear,
  });
  if (!targetSet) return profileLine;
  const macroLine = joinDetails(
    getText('nutrients.short.protein', { grams: formatNumber(targetSet.proteinG) }),
    getText('nutrients.short.carbs', { grams: formatNumber(targetSet.carbsG) }),
    getText('nutrients.short.fat', { grams: formatNumber(targetSet.fatG) }),
  );
  const dateLine = getText('account.setup.since', {
    date: formatDate(targetSet.effectiveFrom, 'withYear'),
  });
  return [macroLine, profileLine, dateLine].join('\n');
}

export function SetupChoice({ conflict }: { conflict: SetupConflict }) {
  const services = useServices();
  const [selectedSource, setSelectedSource] = useState<SetupSource>('account');
  const keepAction = useAction(() =>
    resolveSetupConflict(services, selectedSource).then(requestSync),
  );

  const title = getText('account.setup.title');
  return (
    <AccountFrame
      intro={{ title, message: getText('account.setup.message') }}
      footer={
        <Button
          title={getText('account.setup.keep')}
          onPress={keepAction.run}
          isLoading={keepAction.isPending}
        />
      }
    >
      <Column gap="md" role="radiogroup" aria-label={title}>
        {SOURCES.map((source) => {
          const [targetSet] = conflict[source].targetSets;
          return (
            <OptionCard
              key={source}
              title={getText(`account.setup.${source}`)}
              subtitle={describeSetup(conflict[source])}
              trailing={targetSet && <Text variant="bodyStrong">{formatKcal(targetSet.kcal)}</Text>}
              isSelected={source === selectedSource}
              onPress={() => setSelectedSource(source)}
            />
          );
        })}
      </Column>
    </AccountFrame>
  );
}
