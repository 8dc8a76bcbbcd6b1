import { useMutation } from "@tanstack/react-query";
import { playHaptic, showToast } from "@shared/feedback";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { invalidateGalleryQueries } from "../services/galleryCache";
import { TAGS_KEY } from "../services/galleryQueryKeys";
import {
  confirmTag,
  createTag,
  removeWrongTag,
  schedulePicture,
} from "../services/galleryRequests";

const CONFIRMED_MESSAGE = "Added to your profile and story";

function announceTagChange(message) {
  playHaptic("success");
  showToast(message);
  return queryClient.invalidateQueries({ queryKey: TAGS_KEY });
}

export function useSchedulePicture() {
  return useMutation({
    mutationFn: schedulePicture,
    onSuccess: invalidateGalleryQueries,
    meta: { isErrorShownInline: true },
  });
}

export function useCreateTag() {
  return useIdempotentMutation({
    mutationFn: createTag,
    onSuccess: (tag) =>
      announceTagChange(
        tag.isConfirmed ? CONFIRMED_MESSAGE : `We’ll ask ${tag.user.username} to confirm`,
      ),
  });
}

export function useConfirmTag() {
  return useMutation({
    mutationFn: confirmTag,
    onSuccess: () => announceTagChange(CONFIRMED_MESSAGE),
  });
}

export function useRemoveWrongTag() {
  return useMutation({
    mutationFn: removeWrongTag,
    onSuccess: () => announceTagChange("Tag removed"),
  });
}
