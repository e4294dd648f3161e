import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { Amount } from '../domain/amounts';
import type { Destination } from '../domain/diary';
import type { LogItem } from '../domain/logItems';
import type { DiaryEntry } from '../domain/records/diaryEntry';
import { navigationRef } from '../navigation/navigationRef';

export type AddFoodStep =
  | { name: 'browse'; focusesSearch?: boolean }
  | { name: 'quantity'; item: LogItem; amount?: Amount }
  | { name: 'quickAdd' }
  | { name: 'edit'; entry: DiaryEntry };

export interface AddFoodRequest {
  /** Distinguishes openings, so that each starts with fresh state. */
  id: number;
  firstStep: AddFoodStep;
  /** Defaults to the selected date and the meal that fits the time of day. */
  destination: Partial<Destination>;
}

interface AddFoodState {
  /** Stays set while the sheet animates out. */
  request: AddFoodRequest | null;
  isOpen: boolean;
}

export const useAddFoodStore = create<AddFoodState>(() => ({ request: null, isOpen: false }));

let nextRequestId = 0;

/** The sheet lies over the tabs, so any screen that is pushed above them closes. */
export function openAddFood(firstStep: AddFoodStep, destination: Partial<Destination> = {}): void {
  navigationRef.navigate('Tabs', undefined, { pop: true });
  useAddFoodStore.setState({
    request: { id: nextRequestId++, firstStep, destination },
    isOpen: true,
  });
}

export function openQuantitySheet(item: LogItem, destination?: Partial<Destination>): void {
  openAddFood({ name: 'quantity', item }, destination);
}

export function closeAddFood(): void {
  Keyboard.dismiss();
  useAddFoodStore.setState({ isOpen: false });
}

export function clearAddFood(): void {
  useAddFoodStore.setState({ request: null, isOpen: false });
}
