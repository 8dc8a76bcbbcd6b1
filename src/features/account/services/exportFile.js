import { Directory } from "expo-file-system";

// The codes with which the picker rejects on iOS and on Android when the user closes it.
const CANCELLATION_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

/** Writes accountExport to a directory that the user picks. Returns the file name, or null when they cancel. */
export async function saveExportFile(accountExport) {
  const fileName = `homespawn-data-${Date.now()}.json`;
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory
      .createFile(fileName, "application/json")
      .write(JSON.stringify(accountExport, null, 2));
    return fileName;
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}
