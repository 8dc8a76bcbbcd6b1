import ReconnectingWebSocket from "reconnecting-websocket";
import { dispatchRealtimeEvent } from "./events";

const HEARTBEAT_INTERVAL_MS = 20_000;
const MIN_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 10_000;
const SESSION_REVOKED_CLOSE_CODE = 4401;

/** Keeps a socket to the API open, reconnecting with backoff. Returns the function that closes it. */
export function openConnection({ apiUrl, SocketClass, onOpen, onSessionRevoked }) {
  // The jitter spreads the clients' reconnections after a server restart.
  const jitterFactor = 1 + Math.random();
  const socket = new ReconnectingWebSocket(buildSocketUrl(apiUrl), [], {
    WebSocket: SocketClass,
    connectionTimeout: HEARTBEAT_INTERVAL_MS,
    minReconnectionDelay: MIN_RECONNECTION_DELAY_MS * jitterFactor,
    maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS * jitterFactor,
    reconnectionDelayGrowFactor: 2,
  });
  let isAwaitingPong = false;

  socket.addEventListener("open", () => {
    isAwaitingPong = false;
    onOpen();
  });
  socket.addEventListener("message", ({ data }) => {
    isAwaitingPong = false;
    dispatchRealtimeEvent(JSON.parse(data));
  });
  socket.addEventListener("close", ({ code }) => {
    if (code === SESSION_REVOKED_CLOSE_CODE) {
      onSessionRevoked();
    }
  });

  // A connection that a network change has broken can stay open without any event.
  function sendHeartbeat() {
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    if (isAwaitingPong) {
      socket.reconnect();
    } else {
      isAwaitingPong = true;
      socket.send("ping");
    }
  }
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatTimer);
    socket.close();
  };
}

function buildSocketUrl(apiUrl) {
  return `${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/ws`;
}
