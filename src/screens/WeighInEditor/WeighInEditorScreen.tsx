import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { findLatestWeighIn, findWeighIn } from '../../db/repositories/weighIns';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { WeighInForm } from './WeighInForm';

export function WeighInEditorScreen({ route }: ScreenProps<'WeighInEditor'>) {
  const date = route.params?.date;
  const initialData = useDatabaseQuery({
    key: ['weighInEditor', route.key],
    // Read once: saving or deleting must not change the form while its screen closes.
    tables: [],
    read: async (connection) => ({
      weighIn: date ? await findWeighIn(connection, date) : null,
      latestWeighIn: await findLatestWeighIn(connection),
    }),
  });

  if (initialData) return <WeighInForm {...initialData} />;
  return (
    <Screen header={<ScreenHeader />}>
      <LoadingState />
    </Screen>
  );
}
