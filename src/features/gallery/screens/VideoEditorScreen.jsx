import { z } from "zod";
import {
  buildImageFieldValue,
  FormFileField,
  FormImageField,
  FormSelectField,
  FormTextField,
  ResourceEditor,
} from "@shared/forms";
import { VIDEOS } from "../services/galleryResources";
import { MEMORY_YEAR_OPTIONS } from "../services/years";

const videoSchema = z
  .object({
    title: z.string().trim().min(1, "Enter a title"),
    year: z.number("Choose a year"),
    file: z.object({ id: z.string() }, "Choose a video"),
    images: z.array(z.any()),
  })
  .transform(({ file, images, ...fields }) => ({
    ...fields,
    fileId: file.id,
    posterId: images[0]?.id,
  }));

function buildDefaultValues({ title = "", year = null, file = null, posterId, posterUrl } = {}) {
  return { title, year, file, images: buildImageFieldValue(posterId, posterUrl) };
}

export function VideoEditorScreen({ route }) {
  return (
    <ResourceEditor
      resource={VIDEOS}
      rowId={route.params?.videoId}
      noun="video"
      glow="ember"
      schema={videoSchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormFileField name="file" label="MP4 video" kind="video" />
      <FormTextField name="title" label="Title" />
      <FormSelectField name="year" label="Year" options={MEMORY_YEAR_OPTIONS} />
      <FormImageField name="images" label="Poster" />
    </ResourceEditor>
  );
}
