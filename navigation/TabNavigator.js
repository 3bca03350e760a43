import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {HomeScreen} from '../screens/Home/HomeScreen';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

// `getComponent` defers each `require` until its screen opens, which keeps the chart out of launch.
export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="History"
        getComponent={() =>
          require('../screens/History/HistoryScreen').HistoryScreen
        }
      />
      <Tab.Screen
        name="Settings"
        getComponent={() =>
          require('../screens/Settings/SettingsScreen').SettingsScreen
        }
      />
    </Tab.Navigator>
  );
}
