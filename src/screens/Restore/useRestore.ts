import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import type { Backup } from '../../services/backup/backupFormat';
import { parseBackup, type BackupProblem } from '../../services/backup/parseBackup';
import { previewRestore, type RestorePreview } from '../../services/backup/restoreBackup';
import {
  MAX_FILE_MEGABYTES,
  pickTextFile,
  type PickFailure,
} from '../../services/import/pickTextFile';

export interface OpenedBackup {
  fileName: string;
  backup: Backup;
  preview: RestorePreview;
}

type RestoreStep =
  { kind: 'start' } | { kind: 'failed'; message: string } | ({ kind: 'preview' } & OpenedBackup);

function describeProblem(problem: BackupProblem | PickFailure['problem']): string {
  switch (problem) {
    case 'tooLarge':
    case 'unreadable':
      return getText(`pickedFile.${problem}`, { megabytes: MAX_FILE_MEGABYTES });
    case 'zip':
    case 'spreadsheet':
      return getText('restore.problems.foreign');
    default:
      return getText(`restore.problems.${problem}`);
  }
}

export function useRestore() {
  const services = useServices();
  const [step, setStep] = useState<RestoreStep>({ kind: 'start' });

  const pickAction = useAction(async () => {
    const file = await pickTextFile(services);
    if (!file) return;
    const result = file.status === 'read' ? parseBackup(file.text) : file;
    if (result.status === 'failed') {
      setStep({ kind: 'failed', message: describeProblem(result.problem) });
      return;
    }
    const { backup } = result;
    const preview = await previewRestore(services, backup);
    setStep({ kind: 'preview', fileName: file.name, backup, preview });
  });

  return { step, pickAction };
}
