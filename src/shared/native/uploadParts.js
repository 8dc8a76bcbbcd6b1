/** Returns the object from which React Native's FormData reads a local file. */
export async function createUploadPart({ uri, name, mimeType }) {
  return { uri, name, type: mimeType };
}
