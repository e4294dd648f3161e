import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/base/Icon';
import { ScreenErrorBoundary } from '../components/feedback/ScreenErrorBoundary';
import { useHasCoachBadge } from '../hooks/useCoach';
import { getText, type TextKey } from '../localization/text';
import { CoachScreen } from '../screens/Coach/CoachScreen';
import { RecipesScreen } from '../screens/Recipes/RecipesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { WeightScreen } from '../screens/Weight/WeightScreen';
import { typography } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

const TABS: Record<keyof TabParams, { label: TextKey; icon: IconName; focusedIcon: IconName }> = {
  Today: { label: 'tabs.today', icon: 'calendar-outline', focusedIcon: 'calendar' },
  Recipes: { label: 'tabs.recipes', icon: 'restaurant-outline', focusedIcon: 'restaurant' },
  Weight: { label: 'tabs.weight', icon: 'analytics-outline', focusedIcon: 'analytics' },
  Coach: { label: 'tabs.coach', icon: 'compass-outline', focusedIcon: 'compass' },
  Settings: { label: 'tabs.settings', icon: 'settings-outline', focusedIcon: 'settings' },
};

/** Memoised, so that opening the Add Food sheet does not render the tabs again. */
export const TabNavigator = memo(function TabNavigator() {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasCoachBadge = useHasCoachBadge();

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={({ route }) => {
        const { label, icon, focusedIcon } = TABS[route.name];
        const hasBadge = route.name === 'Coach' && hasCoachBadge;
        return {
          headerShown: false,
          title: getText(label),
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? focusedIcon : icon}
              size={24}
              color={focused ? 'primary' : 'textSecondary'}
            />
          ),
          tabBarBadge: hasBadge ? 1 : undefined,
          tabBarAccessibilityLabel: hasBadge
            ? `${getText(label)}, ${getText('coach.suggestion.title')}`
            : getText(label),
          tabBarBadgeStyle: styles.badge,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: [
            styles.tabBar,
            { height: TAB_BAR_HEIGHT + insets.bottom },
            // On Today the docked search bar carries the border.
            route.name === 'Today' && { borderTopColor: colors.surface },
          ],
        };
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="Weight" component={WeightScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tabBar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    elevation: 0,
  },
  label: { ...typography.badge, fontWeight: 'normal' },
  badge: {
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    fontFamily: typography.badge.fontFamily,
    fontSize: 11,
  },
}));
