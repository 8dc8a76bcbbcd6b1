import { hashKey, useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { createIdempotencyKey } from "../http";

/**
 * useMutation for a create. mutationFn receives `(variables, idempotencyKey)`, and the key stays
 * the same while the user retries the same variables, so a lost response cannot cause a second write.
 */
export function useIdempotentMutation({ mutationFn, ...options }) {
  const unconfirmedKeysRef = useRef(new Map());

  async function sendWithKey(variables) {
    const unconfirmedKeys = unconfirmedKeysRef.current;
    const variablesHash = hashKey([variables]);
    if (!unconfirmedKeys.has(variablesHash)) {
      unconfirmedKeys.set(variablesHash, createIdempotencyKey());
    }
    const result = await mutationFn(variables, unconfirmedKeys.get(variablesHash));
    unconfirmedKeys.delete(variablesHash);
    return result;
  }

  return useMutation({ ...options, mutationFn: sendWithKey });
}
