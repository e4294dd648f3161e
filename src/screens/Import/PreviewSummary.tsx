import { makeStyles } from '@rneui/themed';

import { Card, ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Column } from '../../components/base/Stack';
import { Caption, Heading } from '../../components/base/Text';
import { Notice } from '../../components/feedback/Notice';
import { FileRow } from '../../components/files/FileRow';
import { SectionLabel } from '../../components/layout/SectionLabel';
import type { WeightUnit } from '../../domain/units';
import type { Action } from '../../hooks/useAction';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatDate } from '../../localization/formatDates';
import { formatKcal, formatNumber, formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import {
  OVERLAP_POLICIES,
  type ImportPlan,
  type OverlapPolicy,
} from '../../services/import/planImport';
import { describeIgnoredColumns, getCountText } from './importText';
import type { OpenedFile } from './useImport';

interface OverlapProps {
  plan: ImportPlan;
  policy: OverlapPolicy;
  onPolicyChange: (policy: OverlapPolicy) => void;
}

// The daily average and the weight range let the user notice a wrong unit before importing.

function describeEntries({ entries }: ImportPlan): string | undefined {
  if (entries.length === 0) return undefined;
  const dayCount = new Set(entries.map(({ date }) => date)).size;
  const totalKcal = entries.reduce((sum, { kcal }) => sum + kcal, 0);
  return getText('import.dailyAverage', { kcal: formatKcal(totalKcal / dayCount) });
}

function describeWeighIns({ weighIns }: ImportPlan, unit: WeightUnit): string | undefined {
  if (weighIns.length === 0) return undefined;
  const weightsKg = weighIns.map(({ kg }) => kg);
  const min = formatWeight(Math.min(...weightsKg), unit);
  const max = formatWeight(Math.max(...weightsKg), unit);
  return min === max ? min : getText('import.weightRange', { min, max });
}

function describePolicy(
  { deletedEntryIds, replacedWeighInCount }: ImportPlan,
  policy: OverlapPolicy,
) {
  return [
    getText(`import.policyHints.${policy}`),
    deletedEntryIds.length > 0 && getCountText('import.deletedEntries', deletedEntryIds.length),
    replacedWeighInCount > 0 && getCountText('import.replacedWeighIns', replacedWeighInCount),
  ]
    .filter(Boolean)
    .join(' ');
}

function OverlapCard({ plan, policy, onPolicyChange }: OverlapProps) {
  const title = getCountText('import.overlap', plan.overlapDayCount);
  return (
    <Card>
      <Heading>{title}</Heading>
      <SegmentedControl
        label={title}
        options={OVERLAP_POLICIES.map((value) => ({
          value,
          label: getText(`import.policies.${value}`),
        }))}
        value={policy}
        onChange={onPolicyChange}
      />
      <Caption>{describePolicy(plan, policy)}</Caption>
    </Card>
  );
}

interface PreviewSummaryProps extends OverlapProps {
  opened: OpenedFile;
  pickAction: Action<[]>;
}

export function PreviewSummary({ opened, pickAction, ...overlapProps }: PreviewSummaryProps) {
  const styles = useStyles();
  const weightUnit = useWeightUnit();
  const { plan } = overlapProps;
  const { range, skippedRows } = plan;

  return (
    <Column gap="md" style={styles.summary}>
      <ListCard>
        <FileRow
          title={getText(`import.sources.${opened.source}`)}
          fileName={opened.fileName}
          pickAction={pickAction}
        />
        {range && (
          <ListRow
            title={getText('import.dates')}
            subtitle={getText('import.dateRange', {
              start: formatDate(range.startDate, 'withYear'),
              end: formatDate(range.endDate, 'withYear'),
            })}
          />
        )}
        <ListRow
          title={getText('import.entries')}
          subtitle={describeEntries(plan)}
          trailing={formatNumber(plan.entries.length)}
        />
        <ListRow
          title={getText('import.weighIns')}
          subtitle={describeWeighIns(plan, weightUnit)}
          trailing={formatNumber(plan.weighIns.length)}
        />
      </ListCard>
      {opened.ignoredColumns.length > 0 && (
        <Caption style={styles.note}>{describeIgnoredColumns(opened.ignoredColumns)}</Caption>
      )}
      {opened.hasDamagedNames && <Notice tone="warning" message={getText('import.damagedNames')} />}
      {plan.overlapDayCount > 0 && <OverlapCard {...overlapProps} />}
      {!range && <Notice message={getText('import.nothingNew')} />}
      {skippedRows.length > 0 && (
        <SectionLabel>{getCountText('import.skippedSection', skippedRows.length)}</SectionLabel>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  summary: { paddingBottom: spacing.md },
  note: { paddingHorizontal: spacing.lg },
}));
