import { useMutation } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useState } from "react";
import { useNow } from "@shared/hooks";
import { getErrorBody } from "@shared/http";
import { useServices } from "@shared/services";
import { startSession } from "@shared/session";
import { signIn } from "../services/authRequests";

/** `lockSeconds` counts down the server's retryAfter, and is 0 when sign-in is not locked. */
export function useSignIn() {
  const { tokenStorage } = useServices();
  const [lock, setLock] = useState({ retryAfter: 0, endTime: 0 });
  const now = useNow(1000);

  const mutation = useMutation({
    mutationFn: (credentials) => signIn({ ...credentials, deviceName: Constants.deviceName }),
    onSuccess: (result) => startSession(tokenStorage, result),
    onError: (error) => {
      const retryAfter = getErrorBody(error)?.retryAfter ?? 0;
      setLock({ retryAfter, endTime: Date.now() + retryAfter * 1000 });
    },
    meta: { isErrorShownInline: true },
  });

  const remainingSeconds = Math.ceil((lock.endTime - now) / 1000);
  return {
    submitCredentials: mutation.mutateAsync,
    lockSeconds: Math.max(0, Math.min(lock.retryAfter, remainingSeconds)),
  };
}
