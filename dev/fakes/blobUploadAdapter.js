import { getAdapter } from "axios";

/** A browser has no file system, so it sends the picked document as a Blob. */
export async function blobUploadAdapter(config) {
  const response = await fetch(config.data);
  return getAdapter("xhr")({ ...config, data: await response.blob() });
}
