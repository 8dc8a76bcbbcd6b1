import { z } from "zod";
import {
  FormMarkupField,
  FormQueryBoundary,
  FormScreen,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useEditedFaq, useSaveFaq } from "../hooks/useFaqs";

const NEW_FAQ = { title: "", body: "", position: "" };

const faqSchema = z.object({
  title: z.string().trim().min(1, "Enter the question"),
  body: z.string().trim().min(1, "Write the answer"),
  position: z
    .string()
    .trim()
    .regex(/^\d{0,4}$/, "Enter a whole number from 1 to 1000")
    .transform((text) => (text === "" ? undefined : Number(text))),
});

export function FaqEditorScreen({ route }) {
  const faqId = route.params?.faqId;
  return faqId ? <ExistingFaqForm faqId={faqId} /> : <FaqForm faq={NEW_FAQ} title="New question" />;
}

function ExistingFaqForm({ faqId }) {
  return (
    <FormQueryBoundary query={useEditedFaq(faqId)} title="Edit question" glow="blue">
      {(faq) => <FaqForm faq={faq} title="Edit question" />}
    </FormQueryBoundary>
  );
}

function FaqForm({ faq, title }) {
  const form = useSchemaForm(faqSchema, {
    title: faq.title,
    body: faq.body,
    position: String(faq.position),
  });
  const { mutateAsync: saveFaq } = useSaveFaq(faq.id);
  return (
    <FormScreen form={form} title={title} glow="blue" onSubmit={saveFaq}>
      <FormTextField name="title" label="Question" />
      <FormMarkupField name="body" label="Answer" />
      <FormTextField
        name="position"
        label="Position in the list"
        inputMode="numeric"
        hint={faq.id ? "1 is the top" : "Leave it empty to add the question at the end"}
      />
    </FormScreen>
  );
}
