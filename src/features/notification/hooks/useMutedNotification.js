import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

const mutedTargets = new Set();

/** While the screen is focused, notifications of this type about targetId show no banner. */
export function useMutedNotification(type, targetId) {
  useFocusEffect(
    useCallback(() => {
      const target = { type, targetId };
      mutedTargets.add(target);
      return () => mutedTargets.delete(target);
    }, [targetId, type]),
  );
}

export function isNotificationMuted({ type, targetId }) {
  return [...mutedTargets].some((target) => target.type === type && target.targetId === targetId);
}
