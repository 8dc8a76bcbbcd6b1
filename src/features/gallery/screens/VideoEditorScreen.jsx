import { z } from "zod";
import {
  buildIdSchema,
  buildImageFieldValue,
  FormFileField,
  FormImageField,
  FormSelectField,
  FormTextField,
  imageIdSchema,
  ResourceEditor,
} from "@shared/forms";
import { VIDEOS } from "../services/galleryResources";
import { MEMORY_YEAR_OPTIONS } from "../services/years";

const videoSchema = z.object({
  title: z.string().trim().min(1, "Enter a title"),
  year: z.number("Choose a year"),
  fileId: buildIdSchema("Choose a video"),
  posterId: imageIdSchema,
});

function buildDefaultValues({ title = "", year = null, file = null, posterId, posterUrl } = {}) {
  return { title, year, fileId: file, posterId: buildImageFieldValue(posterId, posterUrl) };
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
      <FormFileField name="fileId" label="MP4 video" kind="video" />
      <FormTextField name="title" label="Title" />
      <FormSelectField name="year" label="Year" options={MEMORY_YEAR_OPTIONS} />
      <FormImageField name="posterId" label="Poster" />
    </ResourceEditor>
  );
}
