import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

/** Gives every asset a local file with `text`, in jest-expo's in-memory file system. */
export async function mockCatalogAsset(text = "catalog") {
  const file = new File(Paths.cache, "asset.db");
  await file.write(text);
  return jest.spyOn(Asset.prototype, "downloadAsync").mockResolvedValue({ localUri: file.uri });
}
