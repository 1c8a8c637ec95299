import { screen } from "@testing-library/react-native";

import { readBackupTables } from "@/db/repositories/wholeJournal";
import { serializeBackup } from "@/domain/backup";
import { buildBackup, buildPickedFile } from "@test/helpers/backups";
import { buildEntry } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import { getCharacter } from "@test/helpers/foodLogging";
import { pressButton, renderApp } from "@test/helpers/renderApp";
import {
  deleteAllData,
  renderSettings,
  renderSettingsWithPendingUndo,
} from "@test/helpers/settings";

const currentEntries = [buildEntry({ label: "Pear", fiberG: 5.5 })];

async function renderBackupScreen(options = {}) {
  const app = await renderSettings({ records: { entries: currentEntries }, ...options });
  await pressButton("Back up and restore");
  return app;
}

async function chooseFile(app, file = buildPickedFile()) {
  app.services.files.pickFile.mockResolvedValueOnce(file);
  await pressButton("Choose a backup file");
}

async function confirmRestore() {
  await pressButton("Restore this backup");
  await pressButton("Replace my journal");
}

async function saveBackup(app) {
  await pressButton("Save a backup");
  return app.services.files.shareFile.mock.lastCall[0].text;
}

it("brings a deleted journal back from the welcome screen", async () => {
  const app = await renderBackupScreen({ scenario: "typical" });
  const expectedTables = await readBackupTables(app.connection);
  const text = await saveBackup(app);
  await pressButton("Back");
  await deleteAllData();

  await pressButton("Restore a backup");
  await chooseFile(app, buildPickedFile(text));
  await pressButton("Restore this backup");

  expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  expect(await readBackupTables(app.connection)).toEqual(expectedTables);
});

it("writes no entitlement into a backup", async () => {
  const app = await renderBackupScreen({ entitlement: "pro" });

  expect(await saveBackup(app)).not.toContain("isPro");
});

it("shows what a backup holds before it changes anything", async () => {
  const app = await renderBackupScreen();
  const backup = buildBackup({ entries: Array.from({ length: 37 }, () => buildEntry()) });

  await chooseFile(app, buildPickedFile(serializeBackup(backup)));

  expect(screen.getByText("Backup of Jan 9, 2027")).toBeOnTheScreen();
  expect(screen.getByText("37")).toBeOnTheScreen();
  expect(await app.readTable("entries")).toEqual(currentEntries);
});

it("replaces the journal and opens Today", async () => {
  const app = await renderBackupScreen();
  await chooseFile(app);

  await confirmRestore();

  expect(getCharacter("6 of 25 g")).toBeOnTheScreen();
});

it("keeps the journal when the confirmation is cancelled", async () => {
  const app = await renderBackupScreen();
  await chooseFile(app);

  await pressButton("Restore this backup");
  await pressButton("Cancel");

  expect(await app.readTable("entries")).toEqual(currentEntries);
});

it("keeps the device's entitlement", async () => {
  const app = await renderBackupScreen({ entitlement: "pro" });
  app.services.billing.setReachable(false);
  await chooseFile(app);

  await confirmRestore();

  expect(await app.readTable("entitlement")).toMatchObject([{ isPro: true }]);
});

it("withdraws a pending Undo", async () => {
  const app = await renderSettingsWithPendingUndo();
  await pressButton("Back up and restore");
  await chooseFile(app);

  await confirmRestore();

  expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
});

it("reports a failed restore and keeps the journal", async () => {
  const app = await renderBackupScreen();
  await chooseFile(app);
  failNextWrite(app.connection, "INTO entries");

  await confirmRestore();

  expect(screen.getByText(/The restore didn't finish/)).toBeOnTheScreen();
  expect(await app.readTable("entries")).toEqual(currentEntries);
});

it.each([
  ["That file is empty", ""],
  ["That isn't an Understory backup", "{}"],
  [
    /Food entry 2 repeats an earlier one/,
    serializeBackup(buildBackup({ entries: [...currentEntries, ...currentEntries] })),
  ],
])("refuses a file with the message %s", async (expectedMessage, text) => {
  const app = await renderBackupScreen();

  await chooseFile(app, buildPickedFile(text));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Restore this backup" })).not.toBeOnTheScreen();
});

it("shows no error when the file picker is cancelled", async () => {
  const app = await renderApp({ scenario: "fresh" });
  await pressButton("Restore a backup");

  await chooseFile(app, null);

  expect(screen.getByRole("button", { name: "Choose a backup file" })).toBeEnabled();
});
