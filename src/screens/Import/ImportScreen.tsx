import { usePreventRemove } from '@react-navigation/native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { StartStep } from './StartStep';
import { DoneStep, FailedStep, ProgressStep } from './StatusSteps';
import { useImport } from './useImport';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { step, progress, pickAction, answerAction, importAction, undoAction, returnToStart } =
    useImport();

  // Back leads from a step to the start, and does nothing while an import runs.
  usePreventRemove(step.kind !== 'start' && step.kind !== 'done', () => {
    if (progress === null) returnToStart();
  });

  const header = <ScreenHeader title={getText('import.title')} />;
  switch (step.kind) {
    case 'start':
      return <StartStep header={header} pickAction={pickAction} undoAction={undoAction} />;
    case 'failed':
      return <FailedStep header={header} message={step.message} pickAction={pickAction} />;
    case 'question':
      return (
        <QuestionStep
          key={step.question.option}
          header={header}
          question={step.question}
          isPending={answerAction.isPending}
          onAnswer={(answer) => answerAction.run(step.file, { ...step.options, ...answer })}
        />
      );
    case 'preview':
      return progress === null ? (
        <PreviewStep
          key={step.previewId}
          header={header}
          opened={step.opened}
          pickAction={pickAction}
          onImport={(plan) => importAction.run(plan, step.opened.fileName)}
        />
      ) : (
        <ProgressStep header={header} fraction={progress} />
      );
    case 'done':
      return (
        <DoneStep
          header={header}
          summary={step.summary}
          pickAction={pickAction}
          undoAction={undoAction}
          onDone={() => navigation.goBack()}
        />
      );
  }
}
