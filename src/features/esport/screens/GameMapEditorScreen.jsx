import { z } from "zod";
import { buildImageFieldValue, FormImageField, FormTextField, imageIdSchema } from "@shared/forms";
import { RecordEditor } from "../components/RecordEditor";

const GAME_MAP_TYPE = {
  noun: "map",
  collectionPath: "/maps",
  selectRecord: ({ map }) => map,
  schema: z.object({
    name: z.string().trim().min(1, "Enter the map’s name"),
    artworkId: imageIdSchema,
  }),
  buildDefaultValues: ({ name = "", artworkId, artworkUrl }) => ({
    name,
    artworkId: buildImageFieldValue(artworkId, artworkUrl),
  }),
};

export function GameMapEditorScreen({ route }) {
  return (
    <RecordEditor type={GAME_MAP_TYPE} recordId={route.params?.mapId}>
      <FormTextField name="name" label="Name" autoCorrect={false} />
      <FormImageField name="artworkId" label="Artwork" />
    </RecordEditor>
  );
}
