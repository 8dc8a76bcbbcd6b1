import { httpClient } from "../http";

/** Sends `part`, from the createUploadPart service, as the multipart field "file", with no timeout. */
export async function uploadFile(path, part, { idempotencyKey, onProgress, signal }) {
  const formData = new FormData();
  formData.append("file", part);
  const response = await httpClient.postForm(path, formData, {
    headers: { "Idempotency-Key": idempotencyKey },
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}
