import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { Caption, Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { SectionLabel } from '../../components/layout/SectionLabel';
import type { Action } from '../../hooks/useAction';
import { useLocalValue } from '../../hooks/useLocalValue';
import { getText } from '../../localization/text';
import { LAST_IMPORT } from '../../services/import/applyImport';
import { MAX_FILE_MEGABYTES } from '../../services/import/pickTextFile';
import { describeCounts } from './importText';

const LISTED_SOURCES = [
  'myFitnessPal',
  'cronometer',
  'macroFactor',
  'loseIt',
  'withings',
  'libra',
  'spreadsheet',
] as const;

interface StartStepProps {
  header: ReactNode;
  pickAction: Action<[]>;
  undoAction: Action<[]>;
}

export function StartStep({ header, pickAction, undoAction }: StartStepProps) {
  const lastImport = useLocalValue(LAST_IMPORT);
  return (
    <Screen
      header={header}
      footer={
        <Button
          title={getText('import.choose')}
          isLoading={pickAction.isPending}
          onPress={pickAction.run}
        />
      }
    >
      <Text color="textSecondary">{getText('import.intro')}</Text>
      {lastImport && (
        <>
          <SectionLabel>{getText('import.lastImport')}</SectionLabel>
          <ListCard>
            <ListRow
              title={lastImport.fileName}
              subtitle={describeCounts(lastImport)}
              trailing={
                <Button
                  title={getText('common.undo')}
                  accessibilityLabel={getText('import.undo')}
                  variant="secondary"
                  isCompact
                  isLoading={undoAction.isPending}
                  onPress={undoAction.run}
                />
              }
            />
          </ListCard>
        </>
      )}
      <SectionLabel>{getText('import.filesSection')}</SectionLabel>
      <ListCard>
        {LISTED_SOURCES.map((source) => (
          <ListRow
            key={source}
            title={getText(`import.sources.${source}`)}
            subtitle={getText(`import.fileHints.${source}`)}
          />
        ))}
      </ListCard>
      <Caption align="center">
        {getText('import.limits', { megabytes: MAX_FILE_MEGABYTES })}
      </Caption>
    </Screen>
  );
}
