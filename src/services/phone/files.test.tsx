import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { files } from "./files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function shareCsv(text) {
  await files.shareFile({ name: "journal.csv", mimeType: "text/csv", text });
  return new File(shareAsync.mock.lastCall[0]);
}

/** Returns a function that tells whether the file that the system handed over still exists. */
async function mockPickedFile(text) {
  const file = new File(Paths.document, "backup.json");
  const { uri } = file;
  await file.write(text);
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ result: file, canceled: false });
  return () => file.exists || new File(uri).exists;
}

it("shares a file under its name and type", async () => {
  await shareCsv("a");

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}transfers/journal.csv`, {
    mimeType: "text/csv",
  });
});

it("writes UTF-8 and keeps the byte order mark", async () => {
  const file = await shareCsv("\uFEFFé");

  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

it("replaces an earlier file of the same name", async () => {
  await shareCsv("a longer export");

  expect(await (await shareCsv("short")).text()).toBe("short");
});

it("deletes shared files, and accepts a second deletion", async () => {
  const file = await shareCsv("a");

  await files.deleteTemporaryFiles();
  await files.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

it("reads a picked file", async () => {
  await mockPickedFile("{}");

  const pickedFile = await files.pickFile();

  expect(pickedFile).toMatchObject({ name: "backup.json", sizeBytes: 2 });
  expect(await pickedFile.readText()).toBe("{}");
});

it("deletes the picked copy on iOS, and never the user's document on Android", async () => {
  const doesFileExist = await mockPickedFile("{}");

  await files.pickFile();
  await files.deleteTemporaryFiles();

  expect(doesFileExist()).toBe(Platform.OS === "android");
});

it("resolves to null when the user cancels picking", async () => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ result: null, canceled: true });

  expect(await files.pickFile()).toBeNull();
});
