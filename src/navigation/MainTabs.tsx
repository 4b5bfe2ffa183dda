import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountScreen } from '@/screens/account/AccountScreen';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { GalleriesScreen } from '@/screens/galleries/GalleriesScreen';
import { ProjectsScreen } from '@/screens/projects/ProjectsScreen';
import { SnagsScreen } from '@/screens/snags/SnagsScreen';

import { TabBar } from './TabBar';
import type { ProjectsStackParamList, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<ProjectsStackParamList>();

function ProjectsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="Galleries" component={GalleriesScreen} />
    </Stack.Navigator>
  );
}

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="ProjectsTab" component={ProjectsStack} />
      <Tab.Screen name="Snags" component={SnagsScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
