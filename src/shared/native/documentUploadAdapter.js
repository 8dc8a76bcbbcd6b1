import { AxiosError } from "axios";
import { File } from "expo-file-system";
import { httpClient } from "../http";

/**
 * An axios adapter that streams the file at `config.data` from disk, and then deletes it: it is the
 * document picker's copy. React Native's own networking would read the whole file into memory on iOS.
 */
export async function documentUploadAdapter(config) {
  const file = new File(config.data);
  const { status, headers, body } = await file
    .upload(httpClient.getUri(config), {
      headers: config.headers.toJSON(),
      signal: config.signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        config.onUploadProgress({ progress: bytesSent / Math.max(totalBytes, 1) }),
    })
    .catch((error) => Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK, config)))
    .finally(() => file.delete());
  const response = { status, headers, data: body, config };
  if (!config.validateStatus(status)) {
    throw new AxiosError(
      `Upload failed with status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return response;
}
