import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MapScreen } from '../screens/Map/MapScreen';
import { PatientsScreen } from '../screens/Patients/PatientsScreen';
import { RoundScreen } from '../screens/Round/RoundScreen';
import { TeamScreen } from '../screens/Team/TeamScreen';
import { SettingsPanes } from './DetailNavigator';
import { renderTabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Round" component={RoundScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Settings" component={SettingsPanes} />
    </Tab.Navigator>
  );
}
