import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";
import { getIsOffline, isClientError } from "@shared/http";
import { getCurrentUser } from "@shared/session";
import { invalidateReadMarks, updateCachedTopic } from "../services/forumCache";
import { fetchTopic, setReadPosition } from "../services/forumRequests";

const SAVE_INTERVAL_MS = 1500;

/** Returns the function that records a post as seen. The highest one is saved periodically and on leaving. */
export function useReadTracking(topicId) {
  const seenPostNumberRef = useRef(0);
  const savedPostNumberRef = useRef(0);

  const { mutate: saveReadPosition } = useMutation({
    mutationFn: async ({ postNumber }) => {
      await setReadPosition(topicId, postNumber);
      const { isFollowed, ...readState } = await fetchTopic(topicId);
      // isFollowed is left out, since this response may be older than an optimistic change to it.
      updateCachedTopic(topicId, readState);
    },
    scope: { id: `readPosition:${topicId}` },
    onSuccess: (result, { isLeaving }) => {
      // The screen that the user returns to has refetched before this save arrived.
      if (isLeaving) invalidateReadMarks();
    },
    onError: (error) => {
      if (!isClientError(error)) savedPostNumberRef.current = 0;
    },
    // A failed save needs no message: the next interval repeats it.
    meta: { isErrorShownInline: true },
  });

  useEffect(() => {
    function saveSeenPosition({ isLeaving = false } = {}) {
      if (
        seenPostNumberRef.current > savedPostNumberRef.current &&
        getCurrentUser() &&
        !getIsOffline()
      ) {
        savedPostNumberRef.current = seenPostNumberRef.current;
        saveReadPosition({ postNumber: seenPostNumberRef.current, isLeaving });
      }
    }
    const timer = setInterval(saveSeenPosition, SAVE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener("change", () => saveSeenPosition());
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      saveSeenPosition({ isLeaving: true });
    };
  }, [saveReadPosition]);

  return useCallback((postNumber) => {
    seenPostNumberRef.current = Math.max(seenPostNumberRef.current, postNumber);
  }, []);
}
