import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/base/Stack';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { RestorePreviewStep } from './RestorePreviewStep';
import { useRestore } from './useRestore';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { step, pickAction } = useRestore();

  if (step.kind === 'preview') {
    return (
      <RestorePreviewStep
        key={step.backup.createdAt}
        opened={step}
        pickAction={pickAction}
        onRestored={() => navigation.isFocused() && navigation.goBack()}
      />
    );
  }

  const hasFailed = step.kind === 'failed';
  return (
    <Screen
      header={<ScreenHeader title={getText('restore.title')} />}
      footer={
        <Button
          title={getText(hasFailed ? 'pickedFile.chooseAnother' : 'restore.choose')}
          isLoading={pickAction.isPending}
          onPress={pickAction.run}
        />
      }
    >
      <Column isFlexible justify="center" aria-live="polite">
        <EmptyState
          icon={hasFailed ? 'alert-circle-outline' : 'archive-outline'}
          title={getText(hasFailed ? 'restore.failedTitle' : 'restore.introTitle')}
          message={hasFailed ? step.message : getText('restore.introMessage')}
        />
      </Column>
    </Screen>
  );
}
