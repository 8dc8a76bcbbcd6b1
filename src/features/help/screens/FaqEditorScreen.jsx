import { z } from "zod";
import {
  buildOptionalIntegerSchema,
  FormMarkupField,
  FormTextField,
  ResourceEditor,
} from "@shared/forms";
import { FAQS } from "../services/helpResources";

const faqSchema = z.object({
  title: z.string().trim().min(1, "Enter the question"),
  body: z.string().trim().min(1, "Write the answer"),
  position: buildOptionalIntegerSchema("Enter a whole number, such as 3"),
});

function buildDefaultValues({ title = "", body = "", position = "" } = {}) {
  return { title, body, position: String(position) };
}

export function FaqEditorScreen({ route }) {
  return (
    <ResourceEditor
      resource={FAQS}
      rowId={route.params?.faqId}
      noun="question"
      glow="blue"
      schema={faqSchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormTextField name="title" label="Question" />
      <FormMarkupField name="body" label="Answer" />
      <FormTextField
        name="position"
        label="Position in the list"
        inputMode="numeric"
        hint="1 is the top. Without a number, a new question goes last."
      />
    </ResourceEditor>
  );
}
