import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Files } from "../Services";

/** System backups skip the cache directory on both platforms. */
const temporaryDirectory = new Directory(Paths.cache, "transfers");

function prepareTemporaryFile(name: string): File {
  temporaryDirectory.create({ idempotent: true });
  return new File(temporaryDirectory, name);
}

export const files: Files = {
  // The file outlives the share sheet: on Android the receiving app may read it later.
  async shareFile({ name, mimeType, text }) {
    const file = prepareTemporaryFile(name);
    // Bytes reach the disk unchanged, whereas a string conversion may drop a byte order mark.
    await file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  // No type filter: cloud providers and mail apps often report JSON as another type.
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
    if (file === null) return null;
    const { name } = file;
    // iOS returns a copy, which is ours to delete. Android returns the user's own document.
    if (Platform.OS === "ios") await file.move(prepareTemporaryFile("picked"), { overwrite: true });
    return { name, sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteTemporaryFiles() {
    if (temporaryDirectory.exists) temporaryDirectory.delete();
  },
};
