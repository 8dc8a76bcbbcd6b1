import { z } from "zod";
import {
  buildImageFieldValue,
  FormImageField,
  FormQueryBoundary,
  FormScreen,
  FormTextField,
  imageIdSchema,
  useSchemaForm,
} from "@shared/forms";
import { useMedals, useSaveMedal } from "../hooks/useMedals";

const medalSchema = z.object({
  name: z.string().trim().min(1, "Enter a name"),
  description: z.string(),
  iconId: imageIdSchema,
});

export function MedalEditorScreen({ route }) {
  const medalId = route.params?.medalId;
  const title = medalId ? "Edit medal" : "New medal";
  return (
    <FormQueryBoundary query={useMedals()} title={title} glow="gold">
      {(medals) => (
        <MedalForm
          title={title}
          medalId={medalId}
          medal={medals.find(({ id }) => id === medalId)}
        />
      )}
    </FormQueryBoundary>
  );
}

function MedalForm({ title, medalId, medal }) {
  const form = useSchemaForm(medalSchema, {
    name: medal?.name ?? "",
    description: medal?.description ?? "",
    iconId: buildImageFieldValue(medal?.iconId, medal?.iconUrl),
  });
  const { mutateAsync: saveMedal } = useSaveMedal(medalId);
  return (
    <FormScreen form={form} title={title} glow="gold" onSubmit={saveMedal}>
      <FormTextField name="name" label="Name" />
      <FormTextField name="description" label="What it’s for" />
      <FormImageField name="iconId" label="Picture" />
    </FormScreen>
  );
}
