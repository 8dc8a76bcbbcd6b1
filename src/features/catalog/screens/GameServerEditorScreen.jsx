import { z } from "zod";
import { FormTextField, ResourceEditor } from "@shared/forms";
import { GAME_SERVERS } from "../services/catalogResources";

const gameServerSchema = z.object({
  title: z.string().trim().min(1, "Enter a name"),
  address: z.string().trim().min(1, "Enter an address"),
  description: z.string(),
});

function buildDefaultValues({ title = "", address = "", description = "" } = {}) {
  return { title, address, description };
}

export function GameServerEditorScreen({ route }) {
  return (
    <ResourceEditor
      resource={GAME_SERVERS}
      rowId={route.params?.gameServerId}
      noun="server"
      glow="teal"
      schema={gameServerSchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormTextField name="title" label="Name" />
      <FormTextField
        name="address"
        label="Address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Host and port. Without a port, 27015 is used."
      />
      <FormTextField multiline name="description" label="Description" />
    </ResourceEditor>
  );
}
