import { existsSync } from "node:fs";
import path from "node:path";

import { SAMPLE_BARCODES } from "../../dev/fakes/sampleProducts";
import { completeOnboarding, getButton, searchFoods } from "../playwright/controls";

import { expect, test } from "./fixtures";

/** Headers that a browser adds to any request. None identifies the user. */
const BROWSER_HEADERS =
  /^(accept|accept-encoding|accept-language|connection|host|origin|referer|user-agent|sec-.*)$/;

async function logFoods(page, scanBarcode) {
  await getButton(page, "Add food").click();
  await searchFoods(page, "seeded rye crackers");
  await getButton(page, "Add Seeded rye crackers").click();
  await getButton(page, "Clear search").click();

  await getButton(page, "Scan, Pro").click();
  await getButton(page, "Start 3-day free trial").click();
  await scanBarcode(SAMPLE_BARCODES.cereal);
  await getButton(page, "Pin").click();
  await getButton(page, /^Add 7 g to /).click();

  await getButton(page, "Add food").click();
  await page.getByRole("radio", { name: "Restaurants" }).click();
  await searchFoods(page, "wendys");
  await expect(page.getByText(/^Wendy's · /).first()).toBeVisible();
  await getButton(page, "Clear search").click();

  await getButton(page, "Manual").click();
  await page.getByLabel("Fiber in grams").fill("3");
  await page.getByLabel("Name", { exact: true }).fill("Private loaf");
  await getButton(page, /^Add 3 g to /).click();

  await getButton(page, /^Save .* as a meal$/)
    .first()
    .click();
  await page.getByRole("textbox", { name: "Meal name" }).fill("Private meal");
  await getButton(page, "Save meal").click();
}

async function logGutRecords(page) {
  const note = page.getByLabel("Note", { exact: true });
  await getButton(page, "Stool").click();
  await page.getByRole("radio", { name: "Type 4" }).click();
  await note.fill("private stool note");
  await getButton(page, "Save type 4").click();
  await expect(note).toBeHidden();

  await getButton(page, "Check-in").click();
  await note.fill("private check-in note");
  await getButton(page, "Save check-in").click();
  await expect(note).toBeHidden();
}

async function visitInsightsAndSettings(page) {
  await page.getByRole("tab", { name: "Insights" }).click();
  await page.getByRole("radio", { name: "1 year" }).click();

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Tulip" }).click();
  await getButton(page, "Edit profile").click();
  await page.getByRole("radio", { name: "Vegan" }).click();
  await getButton(page, "Save profile").click();
  await getButton(page, /^Privacy and food sources/).click();
  await getButton(page, "Back").click();
  await getButton(page, /^Export as CSV/).click();
}

async function backUpDeleteAndRestore(page) {
  await getButton(page, /^Back up and restore/).click();
  const download = page.waitForEvent("download", (file) =>
    file.suggestedFilename().endsWith(".json"),
  );
  await getButton(page, "Save a backup").click();
  const backupPath = await (await download).path();
  await getButton(page, "Back").click();

  await getButton(page, /^Delete all data/).click();
  await getButton(page, "Delete everything").click();

  await getButton(page, /^Restore a backup/).click();
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, /^Choose a backup file/).click();
  await (await chooser).setFiles(backupPath);
  await getButton(page, "Restore this backup").click();
  await expect(getButton(page, /^Private loaf, /)).toBeVisible();
}

function isPreviewFile(request) {
  const url = new URL(request.url());
  if (url.origin !== process.env.PREVIEW_URL || request.method() !== "GET") return false;
  const filePath = path.join("dev/browser/dist", decodeURIComponent(url.pathname));
  return request.isNavigationRequest() || (url.search === "" && existsSync(filePath));
}

test("a full tour requests only the preview's files and the three lookups", async ({
  context,
  page,
  openPreview,
  scanBarcode,
  apiUrl,
}) => {
  const requests = [];
  context.on("request", (request) => requests.push(request));

  await openPreview({ scenario: "fresh" });
  await completeOnboarding(page);
  await logFoods(page, scanBarcode);
  await logGutRecords(page);
  await visitInsightsAndSettings(page);
  await backUpDeleteAndRestore(page);

  const otherRequests = requests.filter(
    (request) => /^(https?|wss?):/.test(request.url()) && !isPreviewFile(request),
  );
  expect(otherRequests.map((request) => `${request.method()} ${request.url()}`)).toEqual([
    `GET ${apiUrl}/foods?q=seeded+rye+crackers`,
    `GET ${apiUrl}/foods/barcode/${SAMPLE_BARCODES.cereal}`,
    `GET ${apiUrl}/restaurants?q=wendys`,
  ]);
  for (const request of otherRequests) {
    const headerNames = Object.keys(await request.allHeaders());
    expect(headerNames.filter((name) => !BROWSER_HEADERS.test(name))).toEqual([]);
  }
});
