import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "./crashReporter";

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));

test("disables Sentry without a DSN", () => {
  createCrashReporter(undefined);

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ enabled: false }));
});

test("sends only the user's ID with an event", () => {
  createCrashReporter("https://key@sentry.test/1");
  const [{ beforeSend }] = Sentry.init.mock.lastCall;

  const event = beforeSend({
    message: "Crash",
    user: { id: "1", ip_address: "192.0.2.1" },
    request: { url: "/search?q=x" },
    breadcrumbs: [{}],
  });

  expect(event).toEqual({ message: "Crash", user: { id: "1" } });
});
