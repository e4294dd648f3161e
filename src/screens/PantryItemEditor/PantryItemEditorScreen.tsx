import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { readPantryEditorData } from '../../services/pantry/pantryDraft';
import { PantryItemForm } from './PantryItemForm';

export function PantryItemEditorScreen({ route }: ScreenProps<'PantryItemEditor'>) {
  const editorData = useDatabaseQuery({
    key: ['pantryItemEditor', route.key],
    // Read once: saving or deleting must not change the form while its screen closes.
    tables: [],
    read: (connection) => readPantryEditorData(connection, route.params.food),
  });

  if (editorData) return <PantryItemForm {...editorData} />;
  return (
    <Screen header={<ScreenHeader />}>
      <LoadingState />
    </Screen>
  );
}
