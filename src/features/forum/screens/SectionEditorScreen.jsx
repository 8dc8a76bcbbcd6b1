import { z } from "zod";
import {
  buildIntegerSchema,
  FormQueryBoundary,
  FormScreen,
  FormSelectField,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useSections } from "../hooks/useForumQueries";
import { useSaveSection } from "../hooks/useStaffMutations";
import { SECTION_KINDS } from "../services/sectionKinds";

const KIND_OPTIONS = ["general", "game", "keys"].map((kind) => ({
  value: kind,
  label: SECTION_KINDS[kind].title,
}));

const sectionSchema = z.object({
  title: z.string(),
  description: z.string(),
  kind: z.string(),
  order: buildIntegerSchema("Enter a whole number"),
});

export function SectionEditorScreen({ route }) {
  const sectionId = route.params?.sectionId;
  const screenProps = { title: sectionId ? "Edit section" : "New section", glow: "blue" };
  return (
    <FormQueryBoundary query={useSections()} {...screenProps}>
      {(sections) => (
        <SectionForm sectionId={sectionId} sections={sections} screenProps={screenProps} />
      )}
    </FormQueryBoundary>
  );
}

function SectionForm({ sectionId, sections, screenProps }) {
  const nextOrder = (sections.at(-1)?.order ?? 0) + 1;
  const {
    title = "",
    description = "",
    kind = "general",
    order = nextOrder,
  } = sections.find(({ id }) => id === sectionId) ?? {};
  const form = useSchemaForm(sectionSchema, { title, description, kind, order: String(order) });
  const { mutateAsync: saveSection } = useSaveSection(sectionId);
  return (
    <FormScreen form={form} {...screenProps} onSubmit={saveSection}>
      <FormTextField name="title" label="Title" />
      <FormTextField name="description" label="Description" />
      {kind !== "team" && <FormSelectField name="kind" label="Group" options={KIND_OPTIONS} />}
      <FormTextField
        name="order"
        label="Position"
        hint="Lower numbers come first in their group"
        inputMode="numeric"
      />
    </FormScreen>
  );
}
