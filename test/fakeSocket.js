import { act, waitFor } from "@testing-library/react-native";

let openSocket = null;

/** The part of WebSocket that reconnecting-websocket uses. Every connection succeeds. */
export class FakeWebSocket {
  static CONNECTING = 0;
  static OPEN = 1;
  static CLOSING = 2;
  static CLOSED = 3;

  readyState = FakeWebSocket.CONNECTING;
  listenersByType = new Map();

  constructor() {
    Promise.resolve().then(() => {
      if (this.readyState === FakeWebSocket.CONNECTING) {
        this.readyState = FakeWebSocket.OPEN;
        openSocket = this;
        this.dispatchEvent({ type: "open" });
      }
    });
  }

  addEventListener(type, listener) {
    this.listenersByType.set(type, listener);
  }

  removeEventListener(type) {
    this.listenersByType.delete(type);
  }

  dispatchEvent(event) {
    this.listenersByType.get(event.type)?.(event);
  }

  receiveEvent(type, data) {
    this.dispatchEvent({ type: "message", data: JSON.stringify({ type, data }) });
  }

  send() {
    this.receiveEvent("pong", {});
  }

  close(code) {
    this.readyState = FakeWebSocket.CLOSED;
    this.dispatchEvent({ type: "close", code });
  }
}

function waitForConnection() {
  return waitFor(() => expect(openSocket?.readyState).toBe(FakeWebSocket.OPEN));
}

/** The server's end of the socket of a screen that renderScreen has rendered. */
export const fakeSocket = {
  async emitEvent(type, data) {
    await waitForConnection();
    await act(async () => openSocket.receiveEvent(type, data));
  },

  /** The app then reconnects by itself. The default code is that of a lost connection. */
  async closeConnection(code = 1006) {
    await waitForConnection();
    await act(async () => openSocket.close(code));
  },
};
