import { useMutation, useQuery } from "@tanstack/react-query";
import {
  confirmPasswordReset,
  confirmRegistration,
  createRegistration,
  fetchAccountOptions,
  requestPasswordReset,
} from "../services/authRequests";
import { useSessionMutation } from "./useSessionMutation";

/** Returns false only once the server has said that it sends no mail. */
export function useIsMailAvailable() {
  const { data } = useQuery({ queryKey: ["auth", "accountOptions"], queryFn: fetchAccountOptions });
  return data?.isMailAvailable !== false;
}

export function useCreateRegistration() {
  return useMutation({ mutationFn: createRegistration, meta: { isErrorShownInline: true } });
}

export function useConfirmRegistration() {
  return useSessionMutation(confirmRegistration);
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset, meta: { isErrorShownInline: true } });
}

export function useConfirmPasswordReset() {
  return useSessionMutation(confirmPasswordReset);
}
