import { showToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { DECIMAL_SEPARATOR } from '../../localization/locale';
import { getText } from '../../localization/text';
import { useWeightUnit } from '../../hooks/useSettings';
import { shareBackup } from '../../services/backup/createBackup';
import { eraseAllData } from '../../services/erase/eraseAllData';
import { exportCsv, type CsvKind } from '../../services/export/exportCsv';
import { askQuestion, type DialogButton } from '../../stores/dialogStore';

type EraseAnswer = 'backUp' | 'erase' | 'cancel';

function askToErase(): Promise<EraseAnswer | null> {
  const buttons: DialogButton<EraseAnswer>[] = [
    { label: getText('yourData.backUpFirst'), value: 'backUp', variant: 'primary' },
    { label: getText('yourData.eraseConfirm'), value: 'erase', variant: 'destructive' },
    { label: getText('common.cancel'), value: 'cancel', variant: 'secondary' },
  ];
  return askQuestion({
    title: getText('yourData.eraseTitle'),
    message: getText('yourData.eraseMessage'),
    buttons,
  });
}

export function useBackupAction() {
  const services = useServices();
  return useAction(() => shareBackup(services));
}

export function useExportAction(kind: CsvKind) {
  const services = useServices();
  const weightUnit = useWeightUnit();
  return useAction(async () => {
    const options = { weightUnit, decimalSeparator: DECIMAL_SEPARATOR };
    const result = await exportCsv(services, kind, options);
    if (result === 'empty') showToast(getText(`yourData.exports.${kind}.empty`));
  });
}

export function useEraseAction() {
  const services = useServices();
  return useAction(async () => {
    let answer = await askToErase();
    // The share sheet does not report whether the file was saved, so the user confirms again.
    while (answer === 'backUp') {
      await shareBackup(services);
      answer = await askToErase();
    }
    if (answer !== 'erase') return;
    await eraseAllData(services);
    showToast(getText('yourData.erased'));
  });
}
