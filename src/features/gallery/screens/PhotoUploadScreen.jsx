import { z } from "zod";
import { FormImageField, FormTextField, ResourceEditor } from "@shared/forms";
import { buildGalleryPhotosResource } from "../services/galleryResources";
import { typedYearSchema } from "../services/years";

const MAX_BATCH_SIZE = 20;

const batchSchema = z
  .object({
    images: z.array(z.any()).min(1, "Add at least one photo"),
    year: typedYearSchema,
    caption: z.string(),
  })
  .transform(({ images, ...fields }) => ({ ...fields, imageIds: images.map((image) => image.id) }));

export function PhotoUploadScreen({ route }) {
  const { galleryId, kind } = route.params;
  const buildDefaultValues = () => ({
    images: [],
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
      <FormImageField name="images" label="Photos" maxCount={MAX_BATCH_SIZE} />
      <FormTextField name="year" label="Year taken" inputMode="numeric" />
      <FormTextField
        name="caption"
        label="Caption"
        hint="Shared by these photos. You can change each one later."
      />
    </ResourceEditor>
  );
}
