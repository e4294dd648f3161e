import { useRef, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import type { Destination } from '../../../domain/diary';
import { getItemSource, type ItemAmount, type LogItem } from '../../../domain/logItems';
import { runAction } from '../../../hooks/useAction';
import { useSearchText } from '../../../hooks/useSearchText';
import type { DiaryChange } from '../../../services/diary/insertEntries';
import { logItems } from '../../../services/diary/logItems';

export const BROWSE_TABS = ['recents', 'favourites', 'myFoods', 'recipes', 'pantry'] as const;
export type BrowseTab = (typeof BROWSE_TABS)[number];

export type BrowseState = ReturnType<typeof useBrowseState>;

export function useBrowseState(destination: Destination) {
  const services = useServices();
  const search = useSearchText();
  const [tab, setTab] = useState<BrowseTab>('recents');
  const [additions, setAdditions] = useState<ReadonlyMap<string, DiaryChange>>(new Map());
  const pendingKeys = useRef(new Set<string>());

  /** The meal is part of the key, so the same food can be added to two meals in one visit. */
  const getAdditionKey = (item: LogItem) => `${destination.meal}:${getItemSource(item).id}`;

  async function applyToggle(key: string, itemAmount: ItemAmount) {
    const addition = additions.get(key);
    if (addition) {
      await addition.undo();
      setAdditions((current) => new Map([...current].filter(([otherKey]) => otherKey !== key)));
    } else {
      const change = await logItems(services, [itemAmount], destination);
      setAdditions((current) => new Map(current).set(key, change));
    }
    services.haptics.playLightImpact();
  }

  /** Logs `itemAmount`, or takes it back if this visit to the sheet logged it. */
  function toggleItem(itemAmount: ItemAmount) {
    const key = getAdditionKey(itemAmount.item);
    if (pendingKeys.current.has(key)) return;
    pendingKeys.current.add(key);
    void runAction(() => applyToggle(key, itemAmount)).then(() => pendingKeys.current.delete(key));
  }

  return {
    search,
    tab,
    setTab,
    toggleItem,
    isAdded: (item: LogItem) => additions.has(getAdditionKey(item)),
    addedEntries: [...additions.values()].flatMap(({ entries }) => entries),
  };
}
