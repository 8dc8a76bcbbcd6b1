import { z } from "zod";
import {
  buildOptionalIntegerSchema,
  FormMarkupField,
  FormTextField,
  ResourceEditor,
} from "@shared/forms";
import { CHAPTERS } from "../services/catalogResources";

const chapterSchema = z.object({
  title: z.string().trim().min(1, "Enter a title"),
  body: z.string().trim().min(1, "Write the chapter’s text"),
  position: buildOptionalIntegerSchema("Enter a whole number, such as 3"),
  revision: z.number().optional(),
});

function buildDefaultValues({ title = "", body = "", position = "", revision } = {}) {
  return { title, body, position: String(position), revision };
}

export function ChapterEditorScreen({ route }) {
  return (
    <ResourceEditor
      resource={CHAPTERS}
      rowId={route.params?.chapterId}
      noun="chapter"
      glow="gold"
      schema={chapterSchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormTextField name="title" label="Title" />
      <FormTextField
        name="position"
        label="Chapter number"
        inputMode="numeric"
        hint="The others are renumbered. Without a number, a new chapter goes last."
      />
      <FormMarkupField name="body" label="Text" />
    </ResourceEditor>
  );
}
