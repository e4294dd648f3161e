import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { ListCardItem } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { Caption } from '../../components/base/Text';
import { LIST_CONTENT_STYLE, Screen } from '../../components/layout/Screen';
import type { Action } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { planImport, type ImportPlan, type OverlapPolicy } from '../../services/import/planImport';
import { PreviewSummary } from './PreviewSummary';
import type { OpenedFile } from './useImport';

interface PreviewStepProps {
  header: ReactNode;
  opened: OpenedFile;
  pickAction: Action<[]>;
  onImport: (plan: ImportPlan) => void;
}

export function PreviewStep({ header, opened, pickAction, onImport }: PreviewStepProps) {
  const [policy, setPolicy] = useState<OverlapPolicy>('skip');
  const plan = useMemo(() => planImport(opened.prepared, policy), [opened.prepared, policy]);

  const footer = plan.range ? (
    <Button title={getText('import.confirm')} onPress={() => onImport(plan)} />
  ) : (
    <Button
      title={getText('pickedFile.chooseAnother')}
      isLoading={pickAction.isPending}
      onPress={pickAction.run}
    />
  );

  return (
    <Screen header={header} footer={footer} hasOwnScroll>
      {/* FlashList 2.0 can crash when its data shrinks, so each plan mounts its own list. */}
      <FlashList
        key={policy}
        data={plan.skippedRows}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <PreviewSummary
            opened={opened}
            pickAction={pickAction}
            plan={plan}
            policy={policy}
            onPolicyChange={setPolicy}
          />
        }
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={plan.skippedRows.length}>
            <ListRow
              title={getText(`import.skipReasons.${item.reason}`)}
              subtitle={item.text}
              trailing={
                <Caption>{getText('import.rowNumber', { number: item.rowNumber })}</Caption>
              }
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}
