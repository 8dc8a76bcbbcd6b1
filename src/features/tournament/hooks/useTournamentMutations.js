import { useMutation } from "@tanstack/react-query";
import { invalidateEsportQueries } from "@features/esport";
import { setSeeds } from "../services/tournamentRequests";

export function useSetSeeds(tournamentId) {
  // A refusal is also shown as a toast, since the refetch can restart the form.
  return useMutation({
    mutationFn: (teamIds) => setSeeds(tournamentId, teamIds),
    onSettled() {
      invalidateEsportQueries();
    },
  });
}
