import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const MAX_SIDE_PIXELS = 2560;

/** Downsizes an asset, and converts HEIC and the other formats that are neither GIF nor PNG to JPEG. */
async function convertAsset({ uri, width, height, mimeType }) {
  if (mimeType === "image/gif") {
    return { uri, name: "image.gif", mimeType };
  }
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format, compress: 0.9 });
  context.release();
  image.release();
  return { uri: result.uri, name: `image.${format}`, mimeType: `image/${format}` };
}

export const imagePicker = {
  async requestPermission() {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    return granted;
  },

  async pickImages(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // Android keeps a GIF's frames only at full quality.
      quality: 1,
    });
    const files = [];
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const asset of (assets ?? []).slice(0, maxCount)) {
      files.push(await convertAsset(asset));
    }
    return files;
  },
};
