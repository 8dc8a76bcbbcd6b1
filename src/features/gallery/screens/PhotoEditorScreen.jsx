import { z } from "zod";
import { FormTextField, ResourceEditor } from "@shared/forms";
import { PHOTOS } from "../services/galleryResources";
import { typedYearSchema } from "../services/years";

const photoSchema = z.object({ caption: z.string(), year: typedYearSchema });

const buildDefaultValues = ({ photo }) => ({ caption: photo.caption, year: String(photo.year) });

export function PhotoEditorScreen({ route }) {
  return (
    <ResourceEditor
      resource={PHOTOS}
      rowId={route.params.photoId}
      noun="photo"
      glow="ember"
      schema={photoSchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormTextField multiline name="caption" label="Caption" />
      <FormTextField name="year" label="Year taken" inputMode="numeric" />
    </ResourceEditor>
  );
}
