import { getDocumentAsync } from "expo-document-picker";

export const documentPicker = {
  async pickDocument(mimeType) {
    // React Native uploads from the picker's own URI, so a file of 2 GiB needs no second copy.
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: false });
    if (!assets) {
      return null;
    }
    const [asset] = assets;
    return { uri: asset.uri, name: asset.name, mimeType: asset.mimeType || "application/octet-stream", byteCount: asset.size };
  },
};
