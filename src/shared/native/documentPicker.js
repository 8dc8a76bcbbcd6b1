import { getDocumentAsync } from "expo-document-picker";

export const documentPicker = {
  async pickDocument(mimeType) {
    const { assets } = await getDocumentAsync({ type: mimeType });
    if (!assets) {
      return null;
    }
    const [asset] = assets;
    return { uri: asset.uri, name: asset.name, byteCount: asset.size };
  },
};
