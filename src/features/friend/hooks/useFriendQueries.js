import { useQuery } from "@tanstack/react-query";
import { usePaginatedQuery } from "@shared/query";
import {
  BLOCKED_USERS_KEY,
  buildCandidateListKey,
  buildFriendListKey,
  buildRelationshipKey,
  FRIEND_REQUESTS_KEY,
} from "../services/friendQueryKeys";
import {
  fetchBlockedUserPage,
  fetchCandidatePage,
  fetchFriendPage,
  fetchFriendRequestPage,
  fetchRelationship,
} from "../services/friendRequests";
/** @import { RelationshipStatus } from "@shared/http/schema" */

/** The friends of any user, as UserSummary items. */
export function useFriends(userId) {
  return usePaginatedQuery({
    queryKey: buildFriendListKey(userId),
    fetchPage: (after) => fetchFriendPage(userId, after),
    meta: { isRealtime: true },
  });
}

export function useFriendRequests() {
  return usePaginatedQuery({
    queryKey: FRIEND_REQUESTS_KEY,
    fetchPage: fetchFriendRequestPage,
    meta: { isRealtime: true },
  });
}

export function useFriendCandidates(query) {
  return usePaginatedQuery({
    queryKey: buildCandidateListKey(query),
    fetchPage: (after) => fetchCandidatePage(query, after),
    meta: { isPersisted: false },
  });
}

export function useBlockedUsers() {
  return usePaginatedQuery({ queryKey: BLOCKED_USERS_KEY, fetchPage: fetchBlockedUserPage });
}

/** @returns {RelationshipStatus | undefined} undefined until it is loaded. */
export function useRelationshipStatus(userId) {
  return useQuery({
    queryKey: buildRelationshipKey(userId),
    queryFn: () => fetchRelationship(userId),
    meta: { isRealtime: true },
  }).data?.status;
}
