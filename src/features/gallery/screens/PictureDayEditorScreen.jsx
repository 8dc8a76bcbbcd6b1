import { formatISO } from "date-fns/formatISO";
import { z } from "zod";
import { RemoteImage } from "@shared/components";
import { showToast } from "@shared/feedback";
import { FormDateTimeField, FormScreen, useSchemaForm } from "@shared/forms";
import { useResourceRow } from "@shared/query";
import { ArtworkCaption } from "../components/ArtworkCaption";
import { useSchedulePicture } from "../hooks/useGalleryMutations";
import { PHOTOS } from "../services/galleryResources";

const daySchema = z.object({
  date: z.date().transform((date) => formatISO(date, { representation: "date" })),
});

export function PictureDayEditorScreen({ route }) {
  const { photoId } = route.params;
  const detail = useResourceRow(PHOTOS, photoId).data;
  const form = useSchemaForm(daySchema, { date: new Date() });
  const { mutateAsync: schedulePicture } = useSchedulePicture();

  async function submitDay({ date }) {
    await schedulePicture({ date, photoId });
    showToast("Picture scheduled");
  }

  return (
    <FormScreen
      form={form}
      title="Picture of the day"
      glow="ember"
      submitLabel="Schedule"
      onSubmit={submitDay}
    >
      <RemoteImage
        uri={detail?.photo.image.thumbnailUrl}
        className="min-h-[200px] rounded-hero bg-controlBackground"
      >
        {detail && (
          <ArtworkCaption
            label="Picture of the day"
            title={detail.photo.caption || detail.galleryTitle}
          />
        )}
      </RemoteImage>
      <FormDateTimeField name="date" label="Day" mode="date" />
    </FormScreen>
  );
}
