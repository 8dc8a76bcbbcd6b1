import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";

/** Refetches query when the user returns to the screen. For data that other features change. */
export function useRefetchOnFocus({ refetch }) {
  const wasFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocusedRef.current) {
        refetch();
      }
      wasFocusedRef.current = true;
    }, [refetch]),
  );
}
