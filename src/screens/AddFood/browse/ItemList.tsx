import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { EstimateBadge } from '../../../components/base/Badge';
import { IconButton } from '../../../components/base/IconButton';
import { FoodRow } from '../../../components/food/FoodRow';
import { OpenFoodFactsCredit } from '../../../components/food/OpenFoodFactsCredit';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { calculateNutrients } from '../../../domain/amounts';
import type { Destination } from '../../../domain/diary';
import { createItemLoggable, getItemSource, isProductItem } from '../../../domain/logItems';
import { calculateServingsLeft } from '../../../domain/pantry';
import { formatAmount, formatServings, joinDetails } from '../../../localization/formatAmounts';
import { formatKcal } from '../../../localization/formatNumbers';
import { getText } from '../../../localization/text';
import type { ItemMatch } from '../../../services/diary/searchItems';
import type { AddFoodStep } from '../../../stores/addFoodStore';
import { spacing } from '../../../theme/tokens';
import { AddedSummary } from './AddedSummary';
import type { BrowseState } from './useBrowseState';

const CONTENT_STYLE = { paddingVertical: spacing.xs };

export interface BrowseListProps {
  state: BrowseState;
  destination: Destination;
  onStep: (step: AddFoodStep) => void;
}

export type ItemListRow = ItemMatch | { key: string; element: ReactElement };

export function createSection(label: string, matches: ItemMatch[]): ItemListRow[] {
  if (matches.length === 0) return [];
  return [{ key: label, element: <SectionLabel>{label}</SectionLabel> }, ...matches];
}

function formatDetails({ item, amount }: ItemMatch): string {
  return joinDetails(
    amount ? formatAmount(amount) : getText('addFood.chooseAmount'),
    amount && formatKcal(calculateNutrients(createItemLoggable(item), amount).kcal),
    item.kind === 'food' && item.food.brand,
    item.kind === 'pantry' &&
      getText('addFood.servingsLeft', {
        servings: formatServings(calculateServingsLeft(item.pantryItem)),
      }),
  );
}

function ItemRow({ match, state, onStep }: BrowseListProps & { match: ItemMatch }) {
  const { item, amount } = match;
  const { name } = getItemSource(item);
  const isAdded = amount !== null && state.isAdded({ item, amount });
  const openQuantityStep = () => onStep({ name: 'quantity', item, amount: amount ?? undefined });

  return (
    <FoodRow
      name={name}
      badge={item.kind === 'recipe' && item.recipe.isEstimate && <EstimateBadge />}
      details={formatDetails(match)}
      onPress={openQuantityStep}
      actions={
        <IconButton
          icon={isAdded ? 'checkmark' : 'add'}
          label={getText(isAdded ? 'addFood.unlogItem' : 'addFood.logItem', { name })}
          variant={isAdded ? 'primary' : 'secondary'}
          diameter={32}
          onPress={amount ? () => state.toggleItem({ item, amount }) : openQuantityStep}
        />
      }
    />
  );
}

function isProductRow(row: ItemListRow): boolean {
  return 'item' in row && isProductItem(row.item);
}

function getRowKey(row: ItemListRow): string {
  if ('key' in row) return row.key;
  return row.item.kind === 'pantry' ? row.item.pantryItem.id : getItemSource(row.item).id;
}

interface ItemListProps extends BrowseListProps {
  rows: ItemListRow[];
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

export function ItemList({ rows, emptyState, onEndReached, ...props }: ItemListProps) {
  return (
    <>
      <BottomSheetFlatList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item: row }: { item: ItemListRow }) =>
          'element' in row ? row.element : <ItemRow {...props} match={row} />
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={rows.some(isProductRow) ? <OpenFoodFactsCredit /> : null}
        onEndReached={onEndReached}
        windowSize={5}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
      />
      <AddedSummary entries={props.state.addedEntries} />
    </>
  );
}
