import { useState } from "react";
import { z } from "zod";
import { FormQueryBoundary, FormScreen, FormTextField, useSchemaForm } from "@shared/forms";
import { useUpdateBlockedTerms } from "../hooks/useModerationMutations";
import { useBlockedTerms } from "../hooks/useModerationQueries";

const SCREEN_PROPS = { title: "Blocked terms", glow: "red" };
const termsSchema = z.object({ text: z.string() });

export function BlockedTermsScreen() {
  return (
    <FormQueryBoundary query={useBlockedTerms()} {...SCREEN_PROPS}>
      {({ terms }) => <BlockedTermsForm terms={terms} />}
    </FormQueryBoundary>
  );
}

function BlockedTermsForm({ terms }) {
  // A refetch may bring another moderator's terms, which this form must not report as removed.
  const [initialTerms] = useState(terms);
  const form = useSchemaForm(termsSchema, { text: initialTerms.join("\n") });
  const { mutateAsync: updateBlockedTerms } = useUpdateBlockedTerms();

  function submitChanges({ text }) {
    const editedTerms = text.split("\n").filter((line) => line.trim() !== "");
    return updateBlockedTerms({
      addedTerms: editedTerms.filter((term) => !initialTerms.includes(term)),
      removedTerms: initialTerms.filter((term) => !editedTerms.includes(term)),
    });
  }

  return (
    <FormScreen form={form} {...SCREEN_PROPS} onSubmit={submitChanges}>
      <FormTextField
        multiline
        name="text"
        label="One word or phrase per line"
        hint="Members can’t send text that has one of these as whole words, in any case or with any accents"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
