import { useMutation } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useServices } from "@shared/services";
import { startSession } from "@shared/session";

/** A form's mutation whose request answers with a session, which it then starts. */
export function useSessionMutation(sendRequest, options) {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: (input) => sendRequest({ ...input, deviceName: Constants.deviceName }),
    onSuccess: (result) => startSession(tokenStorage, result),
    meta: { isErrorShownInline: true },
    ...options,
  });
}
