import { useMutation } from "@tanstack/react-query";
import { useServices } from "@shared/services";
import { endSession } from "@shared/session";
import { signOut } from "../services/authRequests";

/** The token is removed from the device also when the server cannot be reached. */
export function useSignOut() {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: signOut,
    onSettled: () => endSession(tokenStorage),
    meta: { isErrorShownInline: true },
  });
}
