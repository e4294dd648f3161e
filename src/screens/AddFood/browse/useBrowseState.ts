import { useRef, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import type { Destination } from '../../../domain/diary';
import { getItemSource, type ItemAmount } from '../../../domain/logItems';
import { runAction } from '../../../hooks/useAction';
import { useSearchText } from '../../../hooks/useSearchText';
import type { DiaryChange } from '../../../services/diary/insertEntries';
import { logItems } from '../../../services/diary/logItems';

export const BROWSE_TABS = ['recents', 'favourites', 'myFoods', 'recipes', 'pantry'] as const;
export type BrowseTab = (typeof BROWSE_TABS)[number];

export type BrowseState = ReturnType<typeof useBrowseState>;

/** A row is ticked only for the amount and the meal that it was logged with. */
function getAdditionKey({ item, amount }: ItemAmount, { meal }: Destination): string {
  const { quantity, unit, servingName } = amount;
  return JSON.stringify([meal, item.kind, getItemSource(item).id, quantity, unit, servingName]);
}

export function useBrowseState(destination: Destination) {
  const services = useServices();
  const search = useSearchText();
  const [tab, setTab] = useState<BrowseTab>('recents');
  const [additions, setAdditions] = useState<ReadonlyMap<string, DiaryChange>>(new Map());
  // A tap can arrive between a write and the next render, so toggling does not read the state.
  const latestAdditions = useRef(new Map<string, DiaryChange>());
  const pendingKeys = useRef(new Set<string>());

  async function applyToggle(key: string, itemAmount: ItemAmount) {
    const addition = latestAdditions.current.get(key);
    if (addition) {
      await addition.undo();
      latestAdditions.current.delete(key);
    } else {
      latestAdditions.current.set(key, await logItems(services, [itemAmount], destination));
    }
    setAdditions(new Map(latestAdditions.current));
    services.haptics.playLightImpact();
  }

  /** Logs `itemAmount`, or removes its entry if it was logged since the sheet opened. */
  function toggleItem(itemAmount: ItemAmount) {
    const key = getAdditionKey(itemAmount, destination);
    if (pendingKeys.current.has(key)) return;
    pendingKeys.current.add(key);
    void runAction(() => applyToggle(key, itemAmount)).then(() => pendingKeys.current.delete(key));
  }

  return {
    search,
    tab,
    setTab,
    toggleItem,
    isAdded: (itemAmount: ItemAmount) => additions.has(getAdditionKey(itemAmount, destination)),
    addedEntries: [...additions.values()].flatMap(({ entries }) => entries),
  };
}
