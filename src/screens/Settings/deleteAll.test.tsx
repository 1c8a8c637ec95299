import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { prepareJournal } from "@/db/Journal";
import { replaceBackupTables } from "@/db/repositories/wholeJournal";
import { openNodeConnection } from "@dev/node/openNodeConnection";
import { buildBackup } from "@test/helpers/backups";
import { buildCheckIn, buildEntry } from "@test/helpers/builders";
import { getCharacter } from "@test/helpers/foodLogging";
import { completeOnboarding } from "@test/helpers/onboarding";
import { pressButton, pressControl } from "@test/helpers/renderApp";
import {
  deleteAllData,
  renderSettings,
  renderSettingsWithPendingUndo,
} from "@test/helpers/settings";

const PRIVATE_TEXT = "a private matter";
const records = {
  entries: [buildEntry({ label: PRIVATE_TEXT })],
  checkIns: [buildCheckIn({ note: PRIVATE_TEXT })],
};

it("asks first, and says that a subscription continues", async () => {
  const app = await renderSettings({ records });

  await pressButton("Delete all data");
  expect(screen.getByText(/does not cancel a Pro subscription/)).toBeOnTheScreen();
  await pressButton("Keep my journal");

  expect(await app.readTable("entries")).toEqual(records.entries);
});

it("clears AsyncStorage and the temporary files", async () => {
  const app = await renderSettings();
  await AsyncStorage.setItem("flag", "set");

  await deleteAllData();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(app.services.files.deleteTemporaryFiles).toHaveBeenCalled();
});

it("clears the query cache", async () => {
  const mount = jest.spyOn(QueryClient.prototype, "mount");
  await renderSettings({ records });
  const [queryClient] = mount.mock.contexts;
  const queryKey = ["search", PRIVATE_TEXT];
  await queryClient.fetchQuery({ queryKey, queryFn: () => [], gcTime: Infinity });

  await deleteAllData();

  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(PRIVATE_TEXT);
});

it("withdraws a pending Undo", async () => {
  await renderSettingsWithPendingUndo();

  await deleteAllData();

  expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
});

it("starts an empty journal on the open database, with Pro read again", async () => {
  const app = await renderSettings({ records, entitlement: "pro" });
  await deleteAllData();

  await completeOnboarding();

  expect(getCharacter("0 of 25 g")).toBeOnTheScreen();
  await pressControl("tab", "Settings");
  expect(screen.getByRole("radio", { name: "Tulip" })).toBeOnTheScreen();
  expect(app.services.openJournal).toHaveBeenCalledTimes(1);
});

it("deletes nothing when the transaction fails halfway", async () => {
  const app = await renderSettings({ records });
  await app.connection.execAsync(
    "CREATE TRIGGER failure BEFORE DELETE ON checkIns BEGIN SELECT RAISE(ABORT, 'I/O error'); END",
  );

  await deleteAllData();

  expect(screen.getByText(/nothing was deleted/)).toBeOnTheScreen();
  expect(await app.readTable("entries")).toEqual(records.entries);
});

it("says so when the temporary files cannot be deleted", async () => {
  const app = await renderSettings();
  app.services.files.deleteTemporaryFiles.mockRejectedValue(new Error("I/O error"));

  await deleteAllData();

  expect(screen.getByText(/some traces may remain/)).toBeOnTheScreen();
});

describe("with a journal on disk", () => {
  let directory;
  let connection;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), "understory-"));
    connection = openNodeConnection(path.join(directory, "journal.db"));
    // The checkpoint moves one copy to the database file; the second stays in the WAL file.
    await prepareJournal(connection);
    await replaceBackupTables(connection, buildBackup(records).tables);
    await connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
    await replaceBackupTables(connection, buildBackup(records).tables);
  });

  afterEach(async () => {
    await connection.closeAsync();
    rmSync(directory, { recursive: true });
  });

  const listFilesWithPrivateText = () =>
    readdirSync(directory).filter((name) =>
      readFileSync(path.join(directory, name)).includes(PRIVATE_TEXT),
    );

  it("leaves no deleted text in the database or its WAL file", async () => {
    await renderSettings({
      configureServices: (services) => services.openJournal.mockResolvedValue(connection),
    });
    expect(listFilesWithPrivateText()).toEqual(["journal.db", "journal.db-wal"]);

    await deleteAllData();

    expect(listFilesWithPrivateText()).toEqual([]);
  });
});
