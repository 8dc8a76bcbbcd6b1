import { useEsportAction } from "@features/esport";
import { ActionButton, TileGrid } from "@shared/components";
import { useNow } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { acceptChallenge, cancelChallenge, confirmResult } from "../services/challengeRequests";

const CLOCK_INTERVAL_MS = 10_000;

const CANCEL_CONFIRMATION = {
  title: "Call off this match?",
  message: "The other captain is told.",
  confirmLabel: "Call it off",
  cancelLabel: "Keep it",
};

const RESULT_CONFIRMATION = {
  title: "Is this result right?",
  message: "It becomes final and counts for both clans.",
  confirmLabel: "Confirm result",
  isDestructive: false,
};

/** Returns the ActionButton props of the steps that are open to the user as a captain. */
function listCaptainActions(challenge, hasStarted, runAction) {
  const { id: challengeId, status, captainSide, report } = challenge;
  const confirmCancellation = () =>
    runAction(() => cancelChallenge(challenge), CANCEL_CONFIRMATION);
  const openReportForm = () => openScreen("ClanResultReport", { challengeId });
  switch (status) {
    case "pending":
      return captainSide === "a"
        ? [{ label: "Withdraw", variant: "destructive", onPress: confirmCancellation }]
        : [
            {
              label: "Accept",
              variant: "confirm",
              onPress: () => runAction(() => acceptChallenge(challenge)),
            },
            { label: "Decline", variant: "secondary", onPress: confirmCancellation },
          ];
    case "accepted":
      return [
        { label: "Report result", onPress: openReportForm },
        ...(hasStarted
          ? []
          : [{ label: "Cancel match", variant: "destructive", onPress: confirmCancellation }]),
      ];
    case "reported":
    case "unanswered":
      return report.side === captainSide
        ? [{ label: "Correct result", variant: "secondary", onPress: openReportForm }]
        : [
            {
              label: "Confirm",
              variant: "confirm",
              onPress: () => runAction(() => confirmResult(challenge), RESULT_CONFIRMATION),
            },
            {
              label: "Dispute",
              variant: "destructive",
              onPress: () => openScreen("ClanDispute", { challengeId }),
            },
          ];
    default:
      return [];
  }
}

export function ChallengeActions({ challenge }) {
  const { runAction, isPending } = useEsportAction();
  const hasStarted = useNow(CLOCK_INTERVAL_MS) >= Date.parse(challenge.startsAt);
  const canSettle = useIsModerator() && ["disputed", "unanswered"].includes(challenge.status);
  const actions = challenge.captainSide ? listCaptainActions(challenge, hasStarted, runAction) : [];
  return (
    <>
      {actions.length > 0 && (
        <TileGrid columnCount={actions.length}>
          {actions.map((action) => (
            <ActionButton key={action.label} isWrite disabled={isPending} {...action} />
          ))}
        </TileGrid>
      )}
      {canSettle && (
        <ActionButton
          isWrite
          label="Decide the result"
          onPress={() => openScreen("ClanRuling", { challengeId: challenge.id })}
        />
      )}
    </>
  );
}
