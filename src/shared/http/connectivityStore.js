import { create } from "zustand";

export const useConnectivityStore = create(() => ({ hasNetwork: true, isApiReachable: true }));

const selectIsOffline = (state) => !state.hasNetwork || !state.isApiReachable;

export function getIsOffline() {
  return selectIsOffline(useConnectivityStore.getState());
}

/** Returns true while the device has no network or the API does not answer. */
export function useIsOffline() {
  return useConnectivityStore(selectIsOffline);
}
