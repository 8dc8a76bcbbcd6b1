import { View } from "react-native";
import { useCaptainedTeams } from "@features/clan";
import { useEsportAction } from "@features/esport";
import { ActionButton, Card, TileGrid, Typography } from "@shared/components";
import { showToast } from "@shared/feedback";
import { formatCount, formatDateTime, joinDetails } from "@shared/format";
import { useNow } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { signUpTeam, withdrawTeam } from "../services/tournamentRequests";

const CLOCK_INTERVAL_MS = 10_000;

export function SignUpCard({ tournament, entries }) {
  const { capacity, signUpEndsAt, bestOf, championPoints } = tournament.rules;
  const ownTeams = useCaptainedTeams();
  const isOpen = useNow(CLOCK_INTERVAL_MS) < Date.parse(signUpEndsAt);
  const freeSlotCount = capacity - entries.length;
  const availability = freeSlotCount > 0 ? `${formatCount(freeSlotCount, "place")} left` : "Full";
  const acceptsTeams = isOpen && freeSlotCount > 0;
  return (
    <Card className="gap-3 p-4">
      <View>
        <Typography variant="overline" tone={isOpen ? "textAccent" : "textMuted"}>
          {isOpen ? `Sign-up ends ${formatDateTime(signUpEndsAt)}` : "Sign-up closed"}
        </Typography>
        <Typography variant="display">
          {isOpen ? availability : `Starts ${formatDateTime(tournament.startsAt)}`}
        </Typography>
        <Typography variant="footnote" tone="textSecondary">
          {joinDetails(
            `Best of ${bestOf}`,
            championPoints > 0 && `${formatCount(championPoints, "point")} for each champion`,
          )}
        </Typography>
      </View>
      {ownTeams.map((team) =>
        entries.some((entry) => entry.team.id === team.id) ? (
          <OwnEntry key={team.id} tournament={tournament} team={team} isOpen={isOpen} />
        ) : (
          acceptsTeams && <SignUpButton key={team.id} tournament={tournament} team={team} />
        ),
      )}
      {acceptsTeams && ownTeams.length === 0 && (
        <>
          <Typography variant="footnote" tone="textMuted">
            Only a clan’s captain can sign it up.
          </Typography>
          <ActionButton
            variant="secondary"
            label="Find or start a clan"
            onPress={() => openScreen("ClanList")}
          />
        </>
      )}
    </Card>
  );
}

function SignUpButton({ tournament, team }) {
  const { runAction, isPending } = useEsportAction();
  return (
    <ActionButton
      isWrite
      variant="confirm"
      label={`Sign up ${team.name}`}
      isLoading={isPending}
      onPress={() => runAction(() => signUpTeam(tournament.id, team.id))}
    />
  );
}

function OwnEntry({ tournament, team, isOpen }) {
  const { runAction, isPending } = useEsportAction();

  async function updateRoster() {
    await signUpTeam(tournament.id, team.id);
    showToast("Your current roster is signed up");
  }

  const confirmWithdrawal = () =>
    runAction(() => withdrawTeam(tournament.id, team.id), {
      title: `Withdraw ${team.name}?`,
      message: isOpen
        ? "Another team can take your place."
        : "Sign-up is closed, so you can’t come back.",
      confirmLabel: "Withdraw team",
    });
  return (
    <View className="gap-2">
      <Typography variant="label" tone="textAccent">
        {team.name} is signed up
      </Typography>
      <TileGrid columnCount={isOpen ? 2 : 1}>
        {isOpen && (
          <ActionButton
            isWrite
            variant="secondary"
            label="Update roster"
            disabled={isPending}
            onPress={() => runAction(updateRoster)}
          />
        )}
        <ActionButton
          isWrite
          variant="destructive"
          label="Withdraw"
          disabled={isPending}
          onPress={confirmWithdrawal}
        />
      </TileGrid>
    </View>
  );
}
