import { useState } from "react";
import { useNow } from "@shared/hooks";
import { getErrorBody } from "@shared/http";
import { signIn } from "../services/authRequests";
import { useSessionMutation } from "./useSessionMutation";

/** `lockSeconds` counts down the server's retryAfter, and is 0 when sign-in is not locked. */
export function useSignIn() {
  const [lock, setLock] = useState({ retryAfter: 0, endTime: 0 });
  const now = useNow(1000);

  const mutation = useSessionMutation(signIn, {
    onError: (error) => {
      const retryAfter = getErrorBody(error)?.retryAfter ?? 0;
      setLock({ retryAfter, endTime: Date.now() + retryAfter * 1000 });
    },
  });

  const remainingSeconds = Math.ceil((lock.endTime - now) / 1000);
  return {
    submitCredentials: mutation.mutateAsync,
    lockSeconds: Math.max(0, Math.min(lock.retryAfter, remainingSeconds)),
  };
}
