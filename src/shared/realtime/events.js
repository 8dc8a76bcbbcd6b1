import { useEffect, useEffectEvent } from "react";
/** @import { RealtimeEvent, RealtimeEventType } from "../http/schema" */

const listeners = new Set();

/** @param {RealtimeEvent} event */
export function dispatchRealtimeEvent(event) {
  listeners.forEach((listener) => listener(event));
}

/**
 * Calls handler with the data of each event of this type while the component is mounted.
 * Events are lost while the socket is down, so give the queries that they update
 * `meta: { isRealtime: true }`: those are refetched on each connection and on resume.
 *
 * @param {RealtimeEventType} type
 * @param {(data: object) => void} handler
 */
export function useRealtimeEvent(type, handler) {
  const handleEvent = useEffectEvent((event) => {
    if (event.type === type) {
      handler(event.data);
    }
  });

  useEffect(() => {
    const listener = (event) => handleEvent(event);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }, []);
}
