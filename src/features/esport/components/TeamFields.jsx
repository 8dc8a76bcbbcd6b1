import { FormImageField, FormSelectField, FormTextField } from "@shared/forms";
import { teamGradients } from "@shared/theme/tokens";
import { TeamCrest } from "./TeamCrest";

const COLOR_OPTIONS = Object.keys(teamGradients).map((color) => ({
  value: color,
  label: color[0].toUpperCase() + color.slice(1),
  leading: <TeamCrest team={{ color, tag: "" }} />,
}));

/** The fields of teamSchema. */
export function TeamFields() {
  return (
    <>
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
    </>
  );
}
