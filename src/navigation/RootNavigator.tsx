import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';

import { ScreenErrorBoundary } from '../components/feedback/ScreenErrorBoundary';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { ArticleScreen } from '../screens/Article/ArticleScreen';
import { CoachExplanationScreen } from '../screens/CoachExplanation/CoachExplanationScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { DayDetailsScreen } from '../screens/DayDetails/DayDetailsScreen';
import { EstimateScreen } from '../screens/Estimate/EstimateScreen';
import { FoodEditorScreen } from '../screens/FoodEditor/FoodEditorScreen';
import { FoodPickerScreen } from '../screens/FoodPicker/FoodPickerScreen';
import { GoalWeightScreen } from '../screens/GoalWeight/GoalWeightScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { ImportPreviewScreen } from '../screens/ImportPreview/ImportPreviewScreen';
import { IngredientEditorScreen } from '../screens/IngredientEditor/IngredientEditorScreen';
import { MyFoodsScreen } from '../screens/MyFoods/MyFoodsScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PantryScreen } from '../screens/Pantry/PantryScreen';
import { PantryItemEditorScreen } from '../screens/PantryItemEditor/PantryItemEditorScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { RecipeEditorScreen } from '../screens/RecipeEditor/RecipeEditorScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { ScannerScreen } from '../screens/Scanner/ScannerScreen';
import { ShareQrScreen } from '../screens/ShareQr/ShareQrScreen';
import { TargetsScreen } from '../screens/Targets/TargetsScreen';
import { TargetsEditorScreen } from '../screens/TargetsEditor/TargetsEditorScreen';
import { TrendsScreen } from '../screens/Trends/TrendsScreen';
import { WeighInEditorScreen } from '../screens/WeighInEditor/WeighInEditorScreen';
import { WeighInHistoryScreen } from '../screens/WeighInHistory/WeighInHistoryScreen';
import { YourDataScreen } from '../screens/YourData/YourDataScreen';
import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';
import { TabsScreen } from './TabsScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

/** No screen is a native modal, so toasts and dialogs are always drawn on top. */
export function RootNavigator({ isOnboarded }: { isOnboarded: boolean }) {
  const { colors, mode } = useTheme().theme;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {
        ...DefaultTheme.colors,
        primary: colors.primary,
        background: colors.background,
        border: colors.divider,
      },
    }),
    [colors, mode],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        // A full-screen back gesture would compete with dragging across a chart.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ navigation, children }) => (
          <ScreenErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ScreenErrorBoundary>
        )}
      >
        {isOnboarded ? (
          <Stack.Screen name="Tabs" component={TabsScreen} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes these screens when a restore ends onboarding or an erase restarts it. */}
        <Stack.Group navigationKey={isOnboarded ? 'diary' : 'onboarding'}>
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="CoachExplanation" component={CoachExplanationScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="DayDetails" component={DayDetailsScreen} />
          <Stack.Screen name="Estimate" component={EstimateScreen} />
          <Stack.Screen name="FoodEditor" component={FoodEditorScreen} />
          <Stack.Screen name="FoodPicker" component={FoodPickerScreen} />
          <Stack.Screen name="GoalWeight" component={GoalWeightScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
          <Stack.Screen name="IngredientEditor" component={IngredientEditorScreen} />
          <Stack.Screen name="MyFoods" component={MyFoodsScreen} />
          <Stack.Screen name="Pantry" component={PantryScreen} />
          <Stack.Screen name="PantryItemEditor" component={PantryItemEditorScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="ShareQr" component={ShareQrScreen} />
          <Stack.Screen name="Targets" component={TargetsScreen} />
          <Stack.Screen name="TargetsEditor" component={TargetsEditorScreen} />
          <Stack.Screen name="Trends" component={TrendsScreen} />
          <Stack.Screen name="WeighInEditor" component={WeighInEditorScreen} />
          <Stack.Screen name="WeighInHistory" component={WeighInHistoryScreen} />
          <Stack.Screen name="YourData" component={YourDataScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
