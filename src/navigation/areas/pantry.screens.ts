import { CompareScreen } from '../../screens/Compare/CompareScreen';
import { PantryScreen } from '../../screens/Pantry/PantryScreen';
import { PantryItemEditorScreen } from '../../screens/PantryItemEditor/PantryItemEditorScreen';
import type { Area } from './area';

export const pantryArea: Area = {
  screens: {
    Pantry: PantryScreen,
    PantryItemEditor: PantryItemEditorScreen,
    Compare: CompareScreen,
  },
};
