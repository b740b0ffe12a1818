import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutList from 'lucide-react-native/icons/layout-list';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR_HEIGHT } from '../constants/metrics';
import { usePalette } from '../hooks/usePalette';
import { useActiveRunCount } from '../hooks/useStore';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { PresetsScreen } from '../screens/Presets/PresetsScreen';
import { RunningScreen } from '../screens/Running/RunningScreen';
import type { TabRoutes } from './routes';
import { useStyles } from './Tabs.styles';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabOptions = (
  name: keyof TabRoutes,
  Icon: LucideIcon,
): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ color }) => <Icon color={color} size={24} />,
});

export const Tabs = () => {
  const styles = useStyles();
  const { accent, muted } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const activeCount = useActiveRunCount();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [
          styles.bar,
          {
            height: TAB_BAR_HEIGHT + bottom,
            paddingBottom: bottom + SPACE.hair,
          },
        ],
      }}
    >
      <Tab.Screen
        name="Running"
        component={RunningScreen}
        options={{
          ...tabOptions('Running', TimerIcon),
          tabBarBadge: activeCount || undefined,
        }}
      />
      <Tab.Screen
        name="Timers"
        component={LibraryScreen}
        options={tabOptions('Timers', LayoutList)}
      />
      <Tab.Screen
        name="Presets"
        component={PresetsScreen}
        options={tabOptions('Presets', BookOpen)}
      />
    </Tab.Navigator>
  );
};
