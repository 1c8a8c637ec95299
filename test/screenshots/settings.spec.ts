import { expect, test } from "./fixtures";

const pressButton = (page, name) => page.getByRole("button", { name }).click();
const scrollToText = (page, text) =>
  page.getByText(text).evaluate((element) => element.scrollIntoView());

async function openSettings(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByRole("button", { name: "Edit profile" })).toBeVisible();
}

async function chooseFile(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose (a backup|another) file/);
  await (await chooser).setFiles(file);
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return (await download).path();
}

test("Settings", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "typical" });
  await openSettings(page);
  await capture("settings");
  await scrollToText(page, /^Understory \d/);
  await capture("settings-end");

  await pressButton(page, "Privacy and food sources");
  await capture("about");
  await scrollToText(page, "How your range is set");
  await capture("about-range");
  await pressButton(page, "Back");

  await pressButton(page, "Delete all data");
  await capture("settings-delete");
  await pressButton(page, "Delete everything");
  await expect(page.getByText("All your data is deleted")).toBeVisible();
  await capture("settings-deleted");
});

test("Profile", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "ramp", entitlement: "pro" });
  await openSettings(page);
  await page.getByRole("radio", { name: "Pumpkin" }).click();
  await capture("settings-pro");

  await pressButton(page, "Edit profile");
  await capture("profile");
  await page.getByRole("radio", { name: "Vegan" }).click();
  await capture("profile-changed");
  await scrollToText(page, "Changes apply from today");
  await capture("profile-plan");

  await page.getByRole("textbox", { name: "Age" }).fill("7");
  await pressButton(page, "Save profile");
  await capture("profile-error");
  await pressButton(page, "Back");
  await capture("profile-discard");
});

test("Backup and restore", async ({ page, openPreview, capture }) => {
  test.slow();
  await openPreview({ scenario: "five-years" });
  await openSettings(page);
  const csvPath = await downloadFile(page, "Export as CSV");
  await pressButton(page, "Back up and restore");
  await capture("backup");
  const backupPath = await downloadFile(page, "Save a backup");

  await chooseFile(page, csvPath);
  await expect(page.getByText("That's a CSV export")).toBeVisible();
  await capture("backup-refused");
  await chooseFile(page, backupPath);
  await expect(page.getByText("Ready to restore")).toBeVisible();
  await capture("backup-ready");
  await pressButton(page, "Restore this backup");
  await capture("backup-confirm");

  await openPreview({ scenario: "fresh" });
  await pressButton(page, "Restore a backup");
  await capture("restore");
  await chooseFile(page, backupPath);
  await expect(page.getByText("Ready to restore")).toBeVisible();
  await capture("restore-ready");
  await pressButton(page, "Restore this backup");
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible({ timeout: 60_000 });
});
