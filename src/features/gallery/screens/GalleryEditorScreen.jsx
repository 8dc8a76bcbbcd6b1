import { z } from "zod";
import {
  buildImageFieldValue,
  FormImageField,
  FormMarkupField,
  FormTextField,
  ResourceEditor,
} from "@shared/forms";
import { GALLERIES } from "../services/galleryResources";

const gallerySchema = z
  .object({
    kind: z.string(),
    title: z.string().trim().min(1, "Enter a name"),
    subtitle: z.string(),
    body: z.string(),
    images: z.array(z.any()),
  })
  .transform(({ images, ...fields }) => ({ ...fields, coverId: images[0]?.id }));

export function GalleryEditorScreen({ route }) {
  const { galleryId, kind = "gallery" } = route.params ?? {};
  const isMemorial = kind === "memoriam";
  const buildDefaultValues = ({
    title = "",
    subtitle = "",
    body = "",
    coverId,
    coverUrl,
  } = {}) => ({ kind, title, subtitle, body, images: buildImageFieldValue(coverId, coverUrl) });
  return (
    <ResourceEditor
      resource={GALLERIES}
      rowId={galleryId}
      noun={isMemorial ? "page" : "album"}
      glow="ember"
      schema={gallerySchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormTextField name="title" label="Name" />
      <FormTextField name="subtitle" label={isMemorial ? "Years" : "Place or date"} />
      {isMemorial && <FormImageField name="images" label="Portrait" />}
      <FormMarkupField name="body" label={isMemorial ? "Tribute" : "Description"} />
    </ResourceEditor>
  );
}
