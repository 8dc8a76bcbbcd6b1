import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useIsTablet } from "@shared/hooks";
import { hasChosenAccess } from "@shared/session";
import { BottomNavigation } from "./BottomNavigation";
import { routes } from "./routes";
import { tabs } from "./tabs";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function renderStackScreen({ name, component, options }) {
  return <Stack.Screen key={name} name={name} component={component} options={options} />;
}

function TabStack({ route }) {
  const { rootRouteName } = tabs.find((tab) => tab.name === route.name);
  return (
    <Stack.Navigator initialRouteName={rootRouteName} screenOptions={{ headerShown: false }}>
      {routes.filter(({ tab }) => tab !== undefined).map(renderStackScreen)}
    </Stack.Navigator>
  );
}

function TabNavigator() {
  const tabBarPosition = useIsTablet() ? "left" : "bottom";
  return (
    <Tab.Navigator
      tabBar={(props) => <BottomNavigation {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabs.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}

/**
 * Each tab's stack has every route that keeps the tab bar. The root stack has all routes,
 * so a full-screen route covers the tabs, and what it opens stays above it.
 */
export function AppNavigator() {
  return (
    <Stack.Navigator
      initialRouteName={hasChosenAccess() ? "Tabs" : "SignIn"}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {routes.map(renderStackScreen)}
    </Stack.Navigator>
  );
}
