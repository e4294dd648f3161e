import { Column } from '../components/base/Stack';
import { AddFoodSheet } from '../screens/AddFood/AddFoodSheet';
import { useAddFoodStore } from '../stores/addFoodStore';
import { TabNavigator } from './TabNavigator';

/** The Add Food sheet covers the tab bar, and stays open under the screens that it pushes. */
export function TabsScreen() {
  const isSheetOpen = useAddFoodStore((state) => state.isOpen);
  return (
    <>
      <Column isFlexible aria-hidden={isSheetOpen}>
        <TabNavigator />
      </Column>
      <AddFoodSheet />
    </>
  );
}
