import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../src/account/AccountScreen';
import { HistoryScreen } from '../src/history/HistoryScreen';
import { HomeScreen } from '../src/home/HomeScreen';
import { PatternsScreen } from '../src/patterns/PatternsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs = () => (
  <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="History" component={HistoryScreen} />
    <Tab.Screen name="Patterns" component={PatternsScreen} />
    <Tab.Screen name="Account" component={AccountScreen} />
  </Tab.Navigator>
);
