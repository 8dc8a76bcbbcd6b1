export { useRealtimeEvent } from "./events";
export { useRealtimeConnection } from "./useRealtimeConnection";
