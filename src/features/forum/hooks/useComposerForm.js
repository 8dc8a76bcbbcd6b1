import { useEffect } from "react";
import { z } from "zod";
import { getDraft } from "@shared/drafts";
import { useSchemaForm } from "@shared/forms";
import { buildDraftKey, getComposerMode, saveForumDraft } from "../services/forumDrafts";

const postSchema = z.looseObject({});
const topicSchema = z.looseObject({
  sectionId: z.string("Choose a section"),
  title: z.string().trim().min(1, "Give your topic a title"),
});

/** Returns a form that starts from the draft of target, or from editedPost, and saves each change as the draft. */
export function useComposerForm(target, editedPost) {
  const {
    sectionId = target.sectionId ?? null,
    title = "",
    body = "",
    images = [],
  } = getDraft(buildDraftKey(target)) ?? editedPost ?? {};
  const form = useSchemaForm(getComposerMode(target) === "topic" ? topicSchema : postSchema, {
    sectionId,
    title,
    body,
    images,
  });
  const { getValues, subscribe } = form;

  useEffect(() => {
    let savedValues = JSON.stringify(getValues());
    function saveChangedValues({ values }) {
      // Saving renews the idempotency key, so a notification without a change must not save.
      if (JSON.stringify(values) !== savedValues) {
        savedValues = JSON.stringify(values);
        saveForumDraft(target, values);
      }
    }
    return subscribe({ formState: { values: true }, callback: saveChangedValues });
  }, [getValues, subscribe, target]);

  return form;
}
