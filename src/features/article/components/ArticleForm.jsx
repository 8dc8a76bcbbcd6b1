import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { Chip } from "@shared/components";
import {
  buildImageFieldValue,
  buildOptionalIntegerSchema,
  FormImageField,
  FormMarkupField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  imageIdSchema,
  useSchemaForm,
} from "@shared/forms";
import { useSaveArticle } from "../hooks/useArticleMutations";
import { useCategories } from "../hooks/useArticleQueries";
import { ARTICLE_KINDS } from "../services/articleKinds";

const articleSchema = z.object({
  title: z.string().trim().min(1, "Enter a title"),
  summary: z.string(),
  category: z.string().trim().min(1, "Enter a category"),
  score: buildOptionalIntegerSchema("Enter a whole number from 0 to 100"),
  coverId: imageIdSchema,
  body: z.string().trim().min(1, "Write the text"),
  isPublished: z.boolean(),
});

function buildValues({
  title = "",
  summary = "",
  category = "",
  score = "",
  cover,
  body = "",
  isPublished = false,
}) {
  return {
    title,
    summary,
    category,
    score: String(score),
    coverId: buildImageFieldValue(cover?.id, cover?.thumbnailUrl),
    body,
    isPublished,
  };
}

/** Edits article, or creates one when it has only a kind. */
export function ArticleForm({ article, onSuccess }) {
  const { id, kind } = article;
  const { noun, glow } = ARTICLE_KINDS[kind];
  const form = useSchemaForm(articleSchema, buildValues(article));
  const [typedCategory, isPublished] = useWatch({
    control: form.control,
    name: ["category", "isPublished"],
  });
  const categories = useCategories(kind);
  const { mutateAsync: saveArticle } = useSaveArticle(article);

  return (
    <FormScreen
      form={form}
      title={`${id ? "Edit" : "New"} ${noun}`}
      glow={glow}
      submitLabel={isPublished ? "Publish" : "Save"}
      onSubmit={(values) => saveArticle({ ...values, kind })}
      onSuccess={onSuccess}
    >
      <FormTextField name="title" label="Title" />
      <FormTextField
        multiline
        name="summary"
        label="Summary"
        hint="Optional. Shown under the title"
      />
      <View>
        <FormTextField name="category" label="Category" />
        <View className="flex-row flex-wrap gap-x-2">
          {categories.map((category) => (
            <Chip
              key={category}
              label={category}
              isSelected={category === typedCategory}
              onPress={() =>
                form.setValue("category", category, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </View>
      </View>
      {kind === "review" && (
        <FormTextField name="score" label="Score out of 100" inputMode="numeric" />
      )}
      <FormImageField name="coverId" label="Cover" />
      <FormMarkupField name="body" label="Text" />
      <FormSwitchField
        name="isPublished"
        label="Visible to everyone"
        description="Leave this off to save a draft and preview it"
      />
    </FormScreen>
  );
}
