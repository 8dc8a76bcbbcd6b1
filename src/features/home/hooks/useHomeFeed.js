import { useQuery } from "@tanstack/react-query";
import { HOME_FEED_KEY } from "../services/homeQueryKeys";
import { fetchHomeFeed } from "../services/homeRequests";

export function useHomeFeed() {
  return useQuery({ queryKey: HOME_FEED_KEY, queryFn: fetchHomeFeed });
}
