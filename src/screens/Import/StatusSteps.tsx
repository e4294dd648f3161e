import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { ProgressRing } from '../../components/base/ProgressRing';
import { Column } from '../../components/base/Stack';
import { Heading, Text } from '../../components/base/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import type { Action } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import type { ImportSummary } from '../../services/import/applyImport';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/tokens';
import { describeCounts } from './importText';

export function FailedStep(props: { header: ReactNode; message: string; pickAction: Action<[]> }) {
  return (
    <Screen
      header={props.header}
      footer={
        <Button
          title={getText('pickedFile.chooseAnother')}
          isLoading={props.pickAction.isPending}
          onPress={props.pickAction.run}
        />
      }
    >
      <Column isFlexible justify="center" role="alert">
        <EmptyState
          icon="alert-circle-outline"
          title={getText('import.failedTitle')}
          message={props.message}
        />
      </Column>
    </Screen>
  );
}

export function ProgressStep({ header, fraction }: { header: ReactNode; fraction: number }) {
  const percent = Math.floor(fraction * 100);
  return (
    <Screen header={header}>
      <Column isFlexible justify="center" align="center" gap="lg">
        <Column
          accessible
          role="progressbar"
          aria-label={getText('import.progressTitle')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing fraction={fraction} size={120} strokeWidth={10}>
            <Text variant="figure" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {getText('import.percent', { number: percent })}
            </Text>
          </ProgressRing>
        </Column>
        <Column gap="sm">
          <Heading align="center">{getText('import.progressTitle')}</Heading>
          <Text color="textSecondary" align="center">
            {getText('import.progressMessage')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

interface DoneStepProps {
  header: ReactNode;
  summary: ImportSummary;
  pickAction: Action<[]>;
  undoAction: Action<[]>;
  onDone: () => void;
}

export function DoneStep({ header, summary, pickAction, undoAction, onDone }: DoneStepProps) {
  return (
    <Screen header={header} footer={<Button title={getText('common.done')} onPress={onDone} />}>
      <Column isFlexible justify="center" aria-live="polite">
        <EmptyState
          icon="checkmark-circle-outline"
          title={getText('import.doneTitle')}
          message={describeCounts(summary)}
        >
          <Button
            title={getText('import.importAnother')}
            variant="secondary"
            isLoading={pickAction.isPending}
            onPress={pickAction.run}
          />
          <Button
            title={getText('import.undo')}
            variant="plain"
            isLoading={undoAction.isPending}
            onPress={undoAction.run}
          />
        </EmptyState>
      </Column>
    </Screen>
  );
}
