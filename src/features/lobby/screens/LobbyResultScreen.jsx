import { z } from "zod";
import { Typography } from "@shared/components";
import {
  buildIntegerSchema,
  FormQueryBoundary,
  FormScreen,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useLobbyFormSubmit } from "../hooks/useLobbyMutations";
import { useLobby } from "../hooks/useLobbyQueries";
import { setLobbyResult } from "../services/lobbyRequests";
import { listSidePlayers, SIDE_NAMES } from "../services/sides";

const TITLE = "Record result";

const roundsSchema = buildIntegerSchema("Enter the rounds won");
const scoreSchema = z.object({ scoreA: roundsSchema, scoreB: roundsSchema });

export function LobbyResultScreen({ route }) {
  return (
    <FormQueryBoundary query={useLobby(route.params.lobbyId)} title={TITLE} glow="violet">
      {(lobby) => <ResultForm lobby={lobby} />}
    </FormQueryBoundary>
  );
}

function ResultForm({ lobby }) {
  const form = useSchemaForm(scoreSchema, {
    scoreA: String(lobby.score?.scoreA ?? ""),
    scoreB: String(lobby.score?.scoreB ?? ""),
  });
  const submitScore = useLobbyFormSubmit(setLobbyResult, lobby.id);
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={lobby.title}
      glow="violet"
      onSubmit={submitScore}
    >
      {Object.entries({ a: "scoreA", b: "scoreB" }).map(([side, name]) => (
        <FormTextField
          key={side}
          name={name}
          label={`Rounds won by ${SIDE_NAMES[side]}`}
          hint={listSidePlayers(lobby, side)
            .map(({ user }) => user.username)
            .join(", ")}
          inputMode="numeric"
          maxLength={2}
        />
      ))}
      <Typography variant="footnote" tone="textSecondary" className="px-1">
        The result appears on every player’s profile.
      </Typography>
    </FormScreen>
  );
}
