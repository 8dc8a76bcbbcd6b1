import { useEffect } from "react";
import { create } from "zustand";

const useOpenSheetStore = create(() => ({ openSheetCount: 0 }));

const addToOpenSheetCount = (delta) =>
  useOpenSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));

/** Counts the calling sheet for useIsAnySheetOpen while isOpen. */
export function useOpenSheetRegistration(isOpen) {
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    addToOpenSheetCount(1);
    return () => addToOpenSheetCount(-1);
  }, [isOpen]);
}

export function useIsAnySheetOpen() {
  return useOpenSheetStore((state) => state.openSheetCount > 0);
}
