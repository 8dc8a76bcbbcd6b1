import { useEffect, useRef, useState } from "react";
import { formatRequestError, httpClient } from "../http";
import { useServices } from "../services";

const MAX_BYTE_COUNT = 2 * 1024 ** 3;

const UPLOAD_KINDS = {
  file: { path: "/uploads/files", mimeType: "*/*" },
  video: { path: "/uploads/videos", mimeType: "video/mp4" },
};

/**
 * Picks one document and uploads it. `pendingUpload` is `{ name, progress }` while it is sent.
 *
 * @param {keyof typeof UPLOAD_KINDS} kind
 */
export function useFileUpload(kind, onUploaded) {
  const { documentPicker, documentUploadAdapter } = useServices();
  const { path, mimeType } = UPLOAD_KINDS[kind];
  const [{ pendingUpload, error }, setStatus] = useState({});
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendFile(file) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus({ pendingUpload: { name: file.name, progress: 0 } });
    // A throttled progress event can arrive after the upload has ended.
    const onUploadProgress = ({ progress = 0 }) =>
      setStatus((status) =>
        status.pendingUpload ? { pendingUpload: { name: file.name, progress } } : status,
      );
    try {
      const response = await httpClient.post(path, file.uri, {
        adapter: documentUploadAdapter,
        params: { fileName: file.name },
        headers: { "Content-Type": "application/octet-stream" },
        timeout: 0,
        signal,
        onUploadProgress,
      });
      onUploaded(response.data);
      setStatus({});
    } catch (uploadError) {
      setStatus(signal.aborted ? {} : { error: formatRequestError(uploadError) });
    }
  }

  async function pickFile() {
    const file = await documentPicker
      .pickDocument(mimeType)
      .catch(() => setStatus({ error: "That file couldn’t be opened. Try another one" }));
    if (file?.byteCount > MAX_BYTE_COUNT) {
      setStatus({ error: "This file is too large. The limit is 2 GiB" });
    } else if (file) {
      await sendFile(file);
    }
  }

  return { pendingUpload, error, pickFile, cancelUpload: () => controllerRef.current.abort() };
}
