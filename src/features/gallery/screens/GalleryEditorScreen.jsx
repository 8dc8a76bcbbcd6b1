import { z } from "zod";
import {
  buildImageFieldValue,
  FormImageField,
  FormMarkupField,
  FormTextField,
  imageIdSchema,
  ResourceEditor,
} from "@shared/forms";
import { GALLERIES } from "../services/galleryResources";

const gallerySchema = z.object({
  kind: z.string(),
  title: z.string().trim().min(1, "Enter a name"),
  subtitle: z.string(),
  body: z.string(),
  coverId: imageIdSchema,
});

export function GalleryEditorScreen({ route }) {
  const { galleryId, kind = "gallery" } = route.params ?? {};
  const isMemorial = kind === "memoriam";
  const buildDefaultValues = ({
    title = "",
    subtitle = "",
    body = "",
    coverId,
    coverUrl,
  } = {}) => ({ kind, title, subtitle, body, coverId: buildImageFieldValue(coverId, coverUrl) });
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
      {isMemorial && <FormImageField name="coverId" label="Portrait" />}
      <FormMarkupField name="body" label={isMemorial ? "Tribute" : "Description"} />
    </ResourceEditor>
  );
}
