import { useEffect, useEffectEvent, useState } from "react";
import { Linking } from "react-native";
import { confirmAction } from "../components";
import { showErrorToast } from "../feedback";
import { formatCount } from "../format";
import { createIdempotencyKey, formatRequestError } from "../http";
import { useServices } from "../services";
import { uploadFile } from "./uploadRequests";
/** @import { Image } from "../http/schema" */

async function offerPhotoSettings() {
  const isConfirmed = await confirmAction({
    title: "Allow access to your photos",
    message:
      "Homespawn can’t open your photo library. Turn on photo access in Settings, then try again.",
    confirmLabel: "Open Settings",
    cancelLabel: "Not now",
    isDestructive: false,
  });
  if (isConfirmed) {
    Linking.openSettings();
  }
}

/**
 * Picks images and uploads them one at a time, in order. The caller owns the finished `images`.
 * Pass the result to AttachmentStrip, and do not submit while `hasPendingUploads`.
 *
 * @param {{ images: Image[], maxCount: number, onChange(images: Image[]): void }} options
 */
export function useImageAttachments({ images, maxCount, onChange }) {
  const { createUploadPart, imagePicker } = useServices();
  const [pendingUploads, setPendingUploads] = useState([]);
  const freeCount = maxCount - images.length - pendingUploads.length;
  const { id: activeUploadId, file: activeFile } =
    pendingUploads.find((upload) => !upload.error) ?? {};

  const updateUpload = (id, fields) =>
    setPendingUploads((uploads) =>
      uploads.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)),
    );
  const removeUpload = (id) =>
    setPendingUploads((uploads) => uploads.filter((upload) => upload.id !== id));

  const completeUpload = useEffectEvent((id, image) => {
    removeUpload(id);
    onChange([...images, image]);
  });

  useEffect(() => {
    if (!activeFile) {
      return undefined;
    }
    const controller = new AbortController();
    const onProgress = (progress) => updateUpload(activeUploadId, { progress });
    createUploadPart(activeFile)
      .then((part) =>
        uploadFile("/uploads", part, {
          idempotencyKey: activeUploadId,
          onProgress,
          signal: controller.signal,
        }),
      )
      .then((image) => completeUpload(activeUploadId, image))
      .catch(
        (error) =>
          !controller.signal.aborted &&
          updateUpload(activeUploadId, { error: formatRequestError(error) }),
      );
    return () => controller.abort();
  }, [activeFile, activeUploadId, createUploadPart]);

  async function pickImages() {
    if (freeCount <= 0) {
      return showErrorToast(`You can add up to ${formatCount(maxCount, "image")}`);
    }
    if (!(await imagePicker.requestPermission())) {
      return offerPhotoSettings();
    }
    try {
      const files = await imagePicker.pickImages(freeCount);
      const newUploads = files.map((file) => ({ id: createIdempotencyKey(), file, progress: 0 }));
      setPendingUploads((uploads) => [...uploads, ...newUploads]);
    } catch {
      showErrorToast("That photo couldn’t be opened. Try another one");
    }
  }

  return {
    images,
    pendingUploads,
    hasPendingUploads: pendingUploads.length > 0,
    canAddImages: freeCount > 0,
    pickImages,
    removeImage: (imageId) => onChange(images.filter((image) => image.id !== imageId)),
    removeUpload,
    retryUpload: (id) => updateUpload(id, { error: undefined, progress: 0 }),
  };
}
