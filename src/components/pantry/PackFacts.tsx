import type { PantryValues } from '../../domain/pantry';
import { formatNumber } from '../../localization/formatNumbers';
import { formatPackSize } from '../../localization/formatStock';
import { getText } from '../../localization/text';
import { ListCard } from '../base/Card';
import { ListRow } from '../base/ListRow';

export function PackFacts({ values }: { values: PantryValues }) {
  return (
    <ListCard>
      <ListRow title={getText('pantryItemEditor.packSize')} trailing={formatPackSize(values)} />
      <ListRow
        title={getText('pantryItemEditor.servingsPerPack')}
        trailing={formatNumber(values.servingsPerPack, 2)}
      />
      <ListRow
        title={getText('pantryItemEditor.packsInStock')}
        trailing={formatNumber(values.packsInStock, 2)}
      />
    </ListCard>
  );
}
