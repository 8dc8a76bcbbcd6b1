import { useIsModerator } from "@shared/session";

/** Only moderators write in a locked topic. */
export function useIsTopicWritable(topic) {
  return useIsModerator() || !topic.locked;
}
