import { renderAsync, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@app/App";
import { createSocketClass } from "@shared/native/socket";
import { DEEP_LINK_PREFIX, navigationRef } from "@shared/navigation";
import { prepareLaunch } from "../device";
import { createFakeServices } from "../fakeServices";

/**
 * Starts the whole app against the real server: signed in as session, or for the first time without one.
 * `path` is the deep link that starts it. A second call in one test is a restart.
 * `pushOptions` go to createFakePushGateway.
 */
export async function launchApp(session, path, pushOptions) {
  await prepareLaunch(session?.user);
  Linking.getInitialURL.mockReturnValue(path && DEEP_LINK_PREFIX + path);
  const services = {
    ...createFakeServices({
      apiUrl: process.env.REAL_SERVER_URL,
      token: session?.token,
      pushOptions,
    }),
    createSocketClass,
  };
  await renderAsync(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { services };
}
