import { ChallengeResultEditor } from "../components/ChallengeResultEditor";
import { settleResult } from "../services/challengeRequests";

export function ClanRulingScreen({ route }) {
  return (
    <ChallengeResultEditor
      challengeId={route.params.challengeId}
      title="Decide the result"
      submitLabel="Record"
      successMessage="Result recorded"
      sendRequest={(challenge, { result }) => settleResult(challenge, result)}
    />
  );
}
