import { z } from "zod";
import { FormImageField, FormTextField, optionalIdSchema, ResourceEditor } from "@shared/forms";
import { buildGalleryPhotosResource } from "../services/galleryResources";
import { typedYearSchema } from "../services/years";

const MAX_BATCH_SIZE = 20;

const batchSchema = z.object({
  imageIds: z.array(optionalIdSchema).min(1, "Add at least one photo"),
  year: typedYearSchema,
  caption: z.string(),
});

export function PhotoUploadScreen({ route }) {
  const { galleryId, kind } = route.params;
  const buildDefaultValues = () => ({
    imageIds: [],
    year: kind === "gallery" ? String(new Date().getFullYear()) : "",
    caption: "",
  });
  return (
    <ResourceEditor
      resource={buildGalleryPhotosResource(galleryId)}
      noun="photos"
      glow="ember"
      schema={batchSchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormImageField name="imageIds" label="Photos" maxCount={MAX_BATCH_SIZE} />
      <FormTextField name="year" label="Year taken" inputMode="numeric" />
      <FormTextField
        name="caption"
        label="Caption"
        hint="Shared by these photos. You can change each one later."
      />
    </ResourceEditor>
  );
}
