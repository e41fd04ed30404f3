import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InfoScreen } from '../screens/info/InfoScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ThemeScreen } from '../screens/risks/ThemeScreen';
import type { HomeStackParamList, TabParamList } from './routes';
import { useStackOptions } from './screenOptions';
import { TabBar } from './TabBar';

const HomeStack = createNativeStackNavigator<HomeStackParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function HomeNavigator(): ReactElement {
  return (
    <HomeStack.Navigator screenOptions={useStackOptions()}>
      <HomeStack.Screen name="Home" component={HomeScreen} />
      <HomeStack.Screen name="Theme" component={ThemeScreen} />
    </HomeStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {/* Returning to this tab must show the situation, not a theme that was left open. */}
      <Tabs.Screen name="HomeTab" component={HomeNavigator} options={{ popToTopOnBlur: true }} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Info" component={InfoScreen} />
      <Tabs.Screen name="Contacts" component={ContactsScreen} />
    </Tabs.Navigator>
  );
}
