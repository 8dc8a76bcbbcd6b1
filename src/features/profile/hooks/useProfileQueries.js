import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { queryClient, usePaginatedQuery, useRefetchOnFocus } from "@shared/query";
import { useCurrentUser } from "@shared/session";
import {
  buildEditedProfileKey,
  buildFavouriteOptionsKey,
  buildProfileKey,
  buildProfilePartKey,
  buildUserByNameKey,
} from "../services/profileQueryKeys";
import {
  fetchFavouriteOptionPage,
  fetchProfile,
  fetchProfileDetails,
  fetchSharedHistory,
  fetchStory,
  fetchUserByName,
  fetchUserListPage,
} from "../services/profileRequests";

export function useProfile(userId) {
  return useQuery({ queryKey: buildProfileKey(userId), queryFn: () => fetchProfile(userId) });
}

/** Refreshes every part of a profile when the user returns to the screen, since other features change them. */
export function useProfileRefreshOnFocus(userId) {
  const refetch = useCallback(
    () => queryClient.invalidateQueries({ queryKey: buildProfileKey(userId) }),
    [userId],
  );
  useRefetchOnFocus({ refetch });
}

export function useUserByName(username) {
  return useQuery({
    queryKey: buildUserByNameKey(username),
    queryFn: () => fetchUserByName(username),
  });
}

export function useProfileDetails(userId) {
  return useQuery({
    queryKey: buildProfilePartKey(userId, "details"),
    queryFn: () => fetchProfileDetails(userId),
  });
}

export function useStory(userId) {
  return useQuery({
    queryKey: buildProfilePartKey(userId, "story"),
    queryFn: () => fetchStory(userId),
    select: (story) => story.years,
  });
}

export function useSharedHistory(userId) {
  return useQuery({
    queryKey: buildProfilePartKey(userId, "sharedHistory"),
    queryFn: () => fetchSharedHistory(userId),
  });
}

/** Loads `/users/{userId}/{listName}`, and nothing while listName is undefined. */
export function useUserList(userId, listName) {
  return usePaginatedQuery({
    queryKey: buildProfilePartKey(userId, listName),
    fetchPage: (after) => fetchUserListPage(userId, listName, after),
    enabled: listName !== undefined,
  });
}

export function useEditedProfile(userId) {
  return useQuery({
    queryKey: buildEditedProfileKey(userId),
    queryFn: async () => {
      const [profile, details] = await Promise.all([
        fetchProfile(userId),
        fetchProfileDetails(userId),
      ]);
      return { ...profile, ...details };
    },
    ...FORM_QUERY_OPTIONS,
  });
}

export function useFavouriteOptions(kind, query) {
  return useQuery({
    queryKey: buildFavouriteOptionsKey(kind, query),
    queryFn: () => fetchFavouriteOptionPage(kind, query),
    select: (page) => page.items,
    meta: { isPersisted: false },
  });
}

export function useIsOwnProfile(userId) {
  return useCurrentUser()?.id === userId;
}
