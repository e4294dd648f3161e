import { useState } from 'react';

import { showToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../domain/ids';
import { useAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { applyImport, undoImport, type ImportSummary } from '../../services/import/applyImport';
import type { ImportOptions, ImportQuestion, ParsedFile } from '../../services/import/importTypes';
import { parseImportFileAsync } from '../../services/import/parseImportFile';
import { pickTextFile, type TextFile } from '../../services/import/pickTextFile';
import type { ImportPlan } from '../../services/import/planImport';
import { prepareImport, type PreparedImport } from '../../services/import/prepareImport';
import { askConfirmation } from '../../stores/dialogStore';
import { describeFailure, getTotalName } from './importText';

export interface OpenedFile extends Pick<
  ParsedFile,
  'source' | 'ignoredColumns' | 'hasDamagedNames'
> {
  fileName: string;
  prepared: PreparedImport;
}

type ImportStep =
  | { kind: 'start' }
  | { kind: 'failed'; message: string }
  | { kind: 'question'; question: ImportQuestion; file: TextFile; options: ImportOptions }
  | { kind: 'preview'; previewId: string; opened: OpenedFile }
  | { kind: 'done'; summary: ImportSummary };

export function useImport() {
  const services = useServices();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  /** The written fraction while an import runs, otherwise null. */
  const [progress, setProgress] = useState<number | null>(null);
  const returnToStart = () => setStep({ kind: 'start' });

  async function openFile(file: TextFile, options: ImportOptions): Promise<void> {
    const result = await parseImportFileAsync(file.text, options);
    if (result.status === 'failed') {
      setStep({ kind: 'failed', message: describeFailure(result) });
    } else if (result.status === 'ambiguous') {
      setStep({ kind: 'question', question: result, file, options });
    } else {
      const { source, ignoredColumns, hasDamagedNames } = result;
      const prepared = await prepareImport(services, result, getTotalName);
      const opened = { fileName: file.name, source, ignoredColumns, hasDamagedNames, prepared };
      setStep({ kind: 'preview', previewId: createId(), opened });
    }
  }

  const pickAction = useAction(async () => {
    const file = await pickTextFile(services);
    if (file?.status === 'read') await openFile(file, {});
    else if (file) setStep({ kind: 'failed', message: describeFailure(file) });
  });

  const importAction = useAction(async (plan: ImportPlan, fileName: string) => {
    setProgress(0);
    try {
      const summary = await applyImport(services, plan, { fileName, onProgress: setProgress });
      setStep({ kind: 'done', summary });
    } finally {
      setProgress(null);
    }
  });

  const undoAction = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: getText('import.undoTitle'),
      message: getText('import.undoMessage'),
      confirmLabel: getText('import.undoConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(services);
    showToast(getText('import.undone'));
    returnToStart();
  });

  const answerAction = useAction(openFile);

  return { step, progress, pickAction, answerAction, importAction, undoAction, returnToStart };
}
