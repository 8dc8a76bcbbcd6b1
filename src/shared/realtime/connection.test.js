import { FakeWebSocket } from "@test/fakeSocket";
import { openConnection } from "./connection";

class UnresponsiveSocket extends FakeWebSocket {
  send() {}
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function countConnectionsInOneMinute(SocketClass) {
  const onOpen = jest.fn();
  const closeConnection = openConnection({ apiUrl: "http://api.test", SocketClass, onOpen });
  await jest.advanceTimersByTimeAsync(60_000);
  closeConnection();
  return onOpen.mock.calls.length;
}

test("a socket that answers heartbeats stays open", async () => {
  expect(await countConnectionsInOneMinute(FakeWebSocket)).toBe(1);
});

test("a socket that misses a heartbeat is replaced", async () => {
  expect(await countConnectionsInOneMinute(UnresponsiveSocket)).toBe(2);
});
