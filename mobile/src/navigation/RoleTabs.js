import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { useActiveRole } from '../hooks/account/useMe';
import { FloatingTabBar } from './FloatingTabBar';
import { tabScreens } from './routes';
import { TABS, TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <FloatingTabBar {...props} />;

// A browser keeps other tabs in the page, where the keyboard would still reach their controls.
function Scene({ children }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, isHidden && { visibility: 'hidden' }]}>{children}</View>;
}

const renderScene = ({ children }) => <Scene>{children}</Scene>;

export function RoleTabs() {
  const role = useActiveRole();
  const tabs = TABS_BY_ROLE[role].flatMap((name) => tabScreens.filter((tab) => tab.name === name));

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScene}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, lazy = true }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: TABS[name].title, lazy }}
        />
      ))}
    </Tab.Navigator>
  );
}
