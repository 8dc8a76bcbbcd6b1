import { z } from "zod";
import { FormImageField, FormSelectField, FormTextField } from "@shared/forms";
import { teamGradients } from "@shared/theme/tokens";
import { RecordEditor } from "../components/RecordEditor";
import { TeamCrest } from "../components/TeamCrest";
import { buildImageValue, imageSchema } from "../services/formValues";

const COLOR_OPTIONS = Object.keys(teamGradients).map((color) => ({
  value: color,
  label: color[0].toUpperCase() + color.slice(1),
  leading: <TeamCrest team={{ color, tag: "" }} />,
}));

const TEAM_TYPE = {
  noun: "team",
  collectionPath: "/teams",
  responseField: "team",
  schema: z.object({
    name: z.string().trim().min(1, "Enter the team’s name"),
    tag: z.string().trim().min(1, "Enter a short tag"),
    game: z.string().trim().min(1, "Enter the game"),
    color: z.string(),
    logoId: imageSchema,
  }),
  buildValues: ({ name = "", tag = "", game = "", color = "slate", logoId, logoUrl }) => ({
    name,
    tag,
    game,
    color,
    logoId: buildImageValue(logoId, logoUrl),
  }),
};

export function TeamEditorScreen({ route }) {
  return (
    <RecordEditor type={TEAM_TYPE} recordId={route.params?.teamId}>
      <FormTextField name="name" label="Name" autoCapitalize="words" />
      <FormTextField
        name="tag"
        label="Tag"
        hint="Shown in score tables"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField name="game" label="Game" placeholder="Such as CS2" autoCorrect={false} />
      <FormSelectField name="color" label="Colour" options={COLOR_OPTIONS} />
      <FormImageField name="logoId" label="Crest" />
    </RecordEditor>
  );
}
