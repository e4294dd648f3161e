import { useState } from 'react';

import { Button } from '../../components/base/Button';
import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { OptionCard } from '../../components/base/OptionCard';
import { Column } from '../../components/base/Stack';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/toasts';
import { FileRow } from '../../components/files/FileRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { toLocalDate } from '../../domain/dates';
import type { RecordType } from '../../domain/records/recordTypes';
import { useAction, type Action } from '../../hooks/useAction';
import { formatDate } from '../../localization/formatDates';
import { formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import {
  restoreBackup,
  SETUP_SOURCES,
  type RestorePreview,
  type SetupSource,
} from '../../services/backup/restoreBackup';
import type { OpenedBackup } from './useRestore';

const DISPLAY_ORDER: RecordType[] = [
  'diaryEntry',
  'weighIn',
  'food',
  'recipe',
  'pantryItem',
  'targetSet',
  'profile',
  'dayStatus',
];

function CountList({ counts }: Pick<RestorePreview, 'counts'>) {
  const orderedCounts = [...counts].sort(
    (first, second) => DISPLAY_ORDER.indexOf(first.type) - DISPLAY_ORDER.indexOf(second.type),
  );
  return (
    <>
      <SectionLabel>{getText('restore.contents')}</SectionLabel>
      <ListCard>
        {orderedCounts.map(({ type, fileCount, restoredCount }) => (
          <ListRow
            key={type}
            title={getText(`restore.types.${type}`)}
            subtitle={
              restoredCount < fileCount
                ? getText('restore.keptCount', { number: formatNumber(fileCount - restoredCount) })
                : undefined
            }
            trailing={formatNumber(restoredCount)}
          />
        ))}
      </ListCard>
    </>
  );
}

function SetupChoice(props: {
  kcalBySource: Record<SetupSource, number>;
  value: SetupSource;
  onChange: (source: SetupSource) => void;
}) {
  return (
    <Column gap="md" role="radiogroup" aria-label={getText('restore.setupQuestion')}>
      <SectionLabel>{getText('restore.setupQuestion')}</SectionLabel>
      {SETUP_SOURCES.map((source) => (
        <OptionCard
          key={source}
          title={getText(`restore.setupSources.${source}`)}
          subtitle={getText('restore.setupTarget', {
            kcal: formatKcal(props.kcalBySource[source]),
          })}
          isSelected={source === props.value}
          onPress={() => props.onChange(source)}
        />
      ))}
    </Column>
  );
}

function describeOutcome({ counts }: RestorePreview): string {
  if (counts.length === 0) return getText('restore.emptyFile');
  const hasNewRecords = counts.some(({ restoredCount }) => restoredCount > 0);
  return getText(hasNewRecords ? 'restore.mergeNote' : 'restore.nothingNew');
}

interface RestorePreviewStepProps {
  opened: OpenedBackup;
  pickAction: Action<[]>;
  onRestored: () => void;
}

export function RestorePreviewStep({ opened, pickAction, onRestored }: RestorePreviewStepProps) {
  const { fileName, backup, preview } = opened;
  const services = useServices();
  const [setupSource, setSetupSource] = useState<SetupSource>('device');
  const restoreAction = useAction(async () => {
    await restoreBackup(services, backup, setupSource);
    showToast(getText('restore.done'));
    onRestored();
  });
  const hasRecords = preview.counts.length > 0;
  const createdDate = formatDate(toLocalDate(new Date(backup.createdAt)), 'withYear');
  const footerAction = hasRecords ? restoreAction : pickAction;

  return (
    <Screen
      header={<ScreenHeader title={getText('restore.title')} />}
      footer={
        <Button
          title={getText(hasRecords ? 'restore.confirm' : 'pickedFile.chooseAnother')}
          isLoading={footerAction.isPending}
          onPress={footerAction.run}
        />
      }
    >
      <ListCard>
        <FileRow
          title={getText('restore.createdAt', { date: createdDate })}
          fileName={fileName}
          pickAction={pickAction}
        />
      </ListCard>
      <Notice icon="shield-checkmark-outline" message={describeOutcome(preview)} />
      {preview.setupConflict && (
        <SetupChoice
          kcalBySource={preview.setupConflict}
          value={setupSource}
          onChange={setSetupSource}
        />
      )}
      {hasRecords && <CountList counts={preview.counts} />}
    </Screen>
  );
}
