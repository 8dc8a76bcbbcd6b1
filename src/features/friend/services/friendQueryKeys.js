export const FRIEND_KEY = ["friend"];
export const FRIEND_REQUESTS_KEY = [...FRIEND_KEY, "requests"];
export const BLOCKED_USERS_KEY = [...FRIEND_KEY, "blockedUsers"];

export const buildFriendListKey = (userId) => [...FRIEND_KEY, "list", userId];
export const buildRelationshipKey = (userId) => [...FRIEND_KEY, "relationship", userId];
export const buildCandidateListKey = (query) => [...FRIEND_KEY, "candidates", query];
