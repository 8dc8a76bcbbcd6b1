import { FormImageField } from "@shared/forms";
import { ChallengeResultEditor } from "../components/ChallengeResultEditor";
import { reportResult } from "../services/challengeRequests";

export function ClanResultReportScreen({ route }) {
  return (
    <ChallengeResultEditor
      challengeId={route.params.challengeId}
      title="Report result"
      submitLabel="Send"
      successMessage="Sent to the other captain"
      sendRequest={reportResult}
    >
      <FormImageField name="screenshotId" label="Screenshot" />
    </ChallengeResultEditor>
  );
}
