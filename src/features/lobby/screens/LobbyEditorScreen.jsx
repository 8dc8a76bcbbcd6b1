import { z } from "zod";
import { MapNameField } from "@features/esport";
import {
  FormDateTimeField,
  FormQueryBoundary,
  FormScreen,
  FormSelectField,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { buildOptions } from "@shared/options";
import { useLobbyFormSubmit } from "../hooks/useLobbyMutations";
import { useLobby } from "../hooks/useLobbyQueries";
import { saveLobby } from "../services/lobbyRequests";

const KIND_OPTIONS = buildOptions({ five_v_five: "5v5", cs16_night: "CS 1.6 night" });
const DEFAULT_GAMES = { five_v_five: "CS2", cs16_night: "CS 1.6" };

const lobbySchema = z.object({
  kind: z.string(),
  title: z.string().trim().min(1, "Enter a title"),
  game: z.string().trim().min(1, "Enter the game"),
  mapName: z.string(),
  startsAt: z.date("Choose the start time"),
  serverAddress: z.string(),
  serverPassword: z.string(),
});

export function LobbyEditorScreen({ navigation, route }) {
  const { lobbyId, kind = "five_v_five" } = route.params ?? {};
  if (lobbyId) {
    return <StoredLobbyForm lobbyId={lobbyId} />;
  }
  return (
    <LobbyForm
      title="New lobby"
      submitLabel="Create"
      lobby={{ kind }}
      onSuccess={({ id }) => navigation.replace("Lobby", { lobbyId: id })}
    />
  );
}

function StoredLobbyForm({ lobbyId }) {
  return (
    <FormQueryBoundary query={useLobby(lobbyId)} title="Edit lobby" glow="violet">
      {(lobby) => <LobbyForm title="Edit lobby" lobby={lobby} />}
    </FormQueryBoundary>
  );
}

function LobbyForm({ lobby, ...screenProps }) {
  const {
    id,
    kind,
    title = "",
    game = DEFAULT_GAMES[kind],
    mapName = "",
    startsAt,
    server,
  } = lobby;
  const form = useSchemaForm(lobbySchema, {
    kind,
    title,
    game,
    mapName,
    startsAt: startsAt ? new Date(startsAt) : null,
    serverAddress: server?.address ?? "",
    serverPassword: server?.password ?? "",
  });
  const submitLobby = useLobbyFormSubmit(saveLobby, id);
  return (
    <FormScreen form={form} glow="violet" onSubmit={submitLobby} {...screenProps}>
      <FormTextField name="title" label="Title" placeholder="Such as Saturday night 5v5" />
      <FormDateTimeField name="startsAt" label="Start" />
      <FormSelectField name="kind" label="Listed under" options={KIND_OPTIONS} />
      <FormTextField name="game" label="Game" autoCorrect={false} />
      <MapNameField name="mapName" />
      <FormTextField
        name="serverAddress"
        label="Server address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        name="serverPassword"
        label="Server password"
        hint="Only those who join see the address and password"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
