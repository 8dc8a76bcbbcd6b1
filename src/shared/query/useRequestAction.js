import { useMutation } from "@tanstack/react-query";
import { confirmAction } from "../components/confirmationStore";
import { playHaptic } from "../feedback";

/**
 * For buttons that each send one request. `runAction(sendRequest, confirmation)` first asks the optional
 * confirmAction request. invalidateQueries also runs after a refusal, which means that the screen is out of date.
 */
export function useRequestAction(invalidateQueries) {
  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequest) => sendRequest(),
    onSuccess() {
      playHaptic("light");
      return invalidateQueries();
    },
    onError() {
      invalidateQueries();
    },
  });

  async function runAction(sendRequest, confirmation) {
    if (!confirmation || (await confirmAction(confirmation))) {
      mutate(sendRequest);
    }
  }

  return { runAction, isPending };
}
