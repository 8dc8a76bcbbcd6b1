import { z } from "zod";
import { RemoteImage } from "@shared/components";
import { showToast } from "@shared/feedback";
import { daySchema, FormDateTimeField, FormScreen, useSchemaForm } from "@shared/forms";
import { useResourceRow } from "@shared/query";
import { ArtworkCaption } from "../components/ArtworkCaption";
import { useSchedulePicture } from "../hooks/useGalleryMutations";
import { PHOTOS } from "../services/galleryResources";

const scheduleSchema = z.object({ date: daySchema });

export function PictureDayEditorScreen({ route }) {
  const { photoId } = route.params;
  const detail = useResourceRow(PHOTOS, photoId).data;
  const form = useSchemaForm(scheduleSchema, { date: new Date() });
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
