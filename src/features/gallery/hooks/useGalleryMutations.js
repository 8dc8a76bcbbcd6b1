import { useMutation } from "@tanstack/react-query";
import { playHaptic, showToast } from "@shared/feedback";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { GALLERY_KEY, TAGS_KEY } from "../services/galleryQueryKeys";
import {
  confirmTag,
  createTag,
  removeWrongTag,
  schedulePicture,
} from "../services/galleryRequests";

const CONFIRMED_MESSAGE = "Added to your profile and story";

export function refreshGalleries() {
  return queryClient.invalidateQueries({ queryKey: GALLERY_KEY });
}

function reportTagChange(message) {
  playHaptic("success");
  showToast(message);
  return queryClient.invalidateQueries({ queryKey: TAGS_KEY });
}

export function useSchedulePicture() {
  return useMutation({
    mutationFn: schedulePicture,
    onSuccess: refreshGalleries,
    meta: { isErrorShownInline: true },
  });
}

export function useCreateTag() {
  return useIdempotentMutation({
    mutationFn: createTag,
    onSuccess: (tag) =>
      reportTagChange(
        tag.isConfirmed ? CONFIRMED_MESSAGE : `We’ll ask ${tag.user.username} to confirm`,
      ),
  });
}

export function useConfirmTag() {
  return useMutation({
    mutationFn: confirmTag,
    onSuccess: () => reportTagChange(CONFIRMED_MESSAGE),
  });
}

export function useRemoveWrongTag() {
  return useMutation({
    mutationFn: removeWrongTag,
    onSuccess: () => reportTagChange("Tag removed"),
  });
}
