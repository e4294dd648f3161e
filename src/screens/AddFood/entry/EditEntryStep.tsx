import { LoadingState } from '../../../components/feedback/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import { findRecord } from '../../../db/recordRows';
import { foods } from '../../../db/schema/records';
import { calculateNutrients, createEntryLoggable, type Amount } from '../../../domain/amounts';
import type { DiaryEntry } from '../../../domain/records/diaryEntry';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { updateEntries } from '../../../services/diary/editEntries';
import type { StepProps } from '../stepProps';
import { useFinishLogging } from '../useFinishLogging';
import { AmountForm } from './AmountForm';

export function EditEntryStep({ entry, ...props }: StepProps & { entry: DiaryEntry }) {
  const services = useServices();
  const { finishUpdate } = useFinishLogging();
  const food = useDatabaseQuery({
    key: ['entryFood', entry.foodId],
    tables: [foods],
    read: async (connection) =>
      entry.foodId ? findRecord(connection, 'food', entry.foodId) : null,
  });
  if (food === undefined) return <LoadingState />;

  const loggable = createEntryLoggable(entry, food);

  async function saveEntry(amount: Amount) {
    const changes = { ...props.destination, ...amount, ...calculateNutrients(loggable, amount) };
    finishUpdate(await updateEntries(services, [entry], changes));
  }

  return (
    <AmountForm
      {...props}
      loggable={loggable}
      initialAmount={entry}
      food={food}
      entry={entry}
      onSave={saveEntry}
    />
  );
}
