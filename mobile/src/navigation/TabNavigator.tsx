import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, useTheme } from '../components/ui';
import { sizes, spacing } from '../constants/theme';
import { SettingsScreen } from '../screens/access/SettingsScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { HomeScreen } from '../screens/payments/HomeScreen';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Activity', icon: 'receipt', component: ActivityScreen },
  { name: 'Assistant', icon: 'chatbubble-ellipses', component: AssistantScreen },
  { name: 'Cards', icon: 'card', component: CardsScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarStyle = [
    styles.tabBar,
    { height: sizes.tabBar + insets.bottom, borderColor: colors.divider },
  ];

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}
    >
      {TABS.map(({ name, icon, component }) => {
        const label = t(`common.tabs.${name}`);
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: label,
              tabBarAccessibilityLabel: label,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  color={focused ? 'primary' : 'textSecondary'}
                  size={sizes.iconLarge}
                />
              ),
              tabBarLabel: ({ focused }) => (
                <Text
                  variant="badge"
                  color={focused ? 'primary' : 'textSecondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                  style={styles.label}
                >
                  {label}
                </Text>
              ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 2, elevation: 0 },
  // The longest labels need the tab's padding at 320 dp.
  label: { maxWidth: '120%', marginHorizontal: -spacing.xs, letterSpacing: -0.1 },
});
