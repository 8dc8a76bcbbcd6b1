import { queryClient } from "./queryClient";

/**
 * Invalidates the queries under queryKey after a realtime event. Unlike invalidateQueries alone,
 * it also restarts a first fetch in progress, whose response may be older than the event.
 */
export async function restartQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
