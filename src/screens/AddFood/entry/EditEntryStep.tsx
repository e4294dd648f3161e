import { LoadingState } from '../../../components/feedback/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import { findRecord } from '../../../db/recordRows';
import { foods } from '../../../db/schema/records';
import {
  calculateNutrients,
  createEntryLoggable,
  toBasisQuantity,
  type Amount,
} from '../../../domain/amounts';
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
    // Scaling there and back would add a rounding error to an unchanged amount.
    const isResized = toBasisQuantity(amount) !== toBasisQuantity(entry);
    const nutrients = isResized ? calculateNutrients(loggable, amount) : {};
    const changes = { ...props.destination, ...amount, ...nutrients };
    finishUpdate(await updateEntries(services, [entry], changes), entry.date);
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
