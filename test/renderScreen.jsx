import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync, waitFor } from "@testing-library/react-native";
import { View } from "react-native";
import { ProviderTree } from "@app/ProviderTree";
import { useStartup } from "@app/useStartup";
import { httpClient } from "@shared/http";
import { navigationRef } from "@shared/navigation";
import { useRealtimeConnection } from "@shared/realtime";
import { buildCurrentUser } from "./builders/common";
import { prepareLaunch } from "./device";
import { fakeServer } from "./fakeServer";
import { createFakeServices } from "./fakeServices";

const Stack = createNativeStackNavigator();
const requestedRoutes = [];

function RealtimeConnection() {
  useRealtimeConnection();
  return null;
}

function ScreenHost({ component, params, services }) {
  if (!useStartup(services)) {
    return <View />;
  }
  const navigationProps = {
    initialState: { routes: [{ name: "PreviousScreen" }, { name: "TestedScreen", params }] },
    onUnhandledAction: (action) => requestedRoutes.push(action.payload),
  };
  return (
    <ProviderTree services={services} navigationProps={navigationProps}>
      <RealtimeConnection />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="PreviousScreen">{() => null}</Stack.Screen>
        <Stack.Screen name="TestedScreen" component={component} />
      </Stack.Navigator>
    </ProviderTree>
  );
}

/**
 * Renders one screen in the app's providers, against fakeServer. `user: null` is a guest.
 * A second call in one test is a restart of the app. `pushOptions` go to createFakePushGateway.
 */
export async function renderScreen(
  component,
  { params, pushOptions, user = buildCurrentUser() } = {},
) {
  await prepareLaunch(user);
  requestedRoutes.length = 0;
  httpClient.defaults.adapter = fakeServer.handleRequest;
  const services = createFakeServices({ token: user && "test-token", pushOptions });
  await renderAsync(<ScreenHost component={component} params={params} services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { services };
}

/** Waits until the screen opens routeName, or goes back to "PreviousScreen". Returns the route's parameters. */
export function waitForNavigation(routeName) {
  return waitFor(() => {
    const routes = [navigationRef.getCurrentRoute(), ...requestedRoutes];
    expect(routes.map((route) => route?.name)).toContain(routeName);
    return routes.findLast((route) => route?.name === routeName).params;
  });
}
