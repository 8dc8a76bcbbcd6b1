import { CommonActions } from "@react-navigation/native";

const AUTH_ROUTE_NAMES = ["SignIn", "Registration", "PasswordReset"];

/** Returns to the screen that opened Sign-in, or opens Home on a first launch. */
export function closeAuthScreens(navigation) {
  navigation.dispatch((state) => {
    const routes = state.routes.filter((route) => !AUTH_ROUTE_NAMES.includes(route.name));
    return CommonActions.reset(
      routes.length > 0
        ? { ...state, routes, index: routes.length - 1 }
        : { routes: [{ name: "Tabs" }] },
    );
  });
}
