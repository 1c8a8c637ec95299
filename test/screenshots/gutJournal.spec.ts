import { getButton } from "../playwright/controls";

import { expect, test } from "./fixtures";

const LONG_NOTE =
  "Slept badly after the late dinner, then a long train ride with hardly any water until the afternoon, and a walk that helped";

/** Waits for the opening animation, during which the sheet's controls move. */
async function openSheet(page, buttonName) {
  await page.getByRole("button", { name: buttonName }).click();
  await expect(page.getByLabel("Note", { exact: true })).toBeInViewport({ ratio: 1 });
}

async function tapSlider(page, name, level) {
  const slider = page.getByRole("slider", { name });
  await slider.evaluate((element) =>
    element.scrollIntoView({ block: "center", container: "nearest" }),
  );
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: 14 + ((width - 28) * level) / 4, y: height / 2 } });
  await expect(slider).toHaveAttribute("aria-valuenow", String(level));
}

test("Stool sheet", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "typical" });
  await openSheet(page, "Stool");
  await capture("stool-new");

  await page.getByRole("radio", { name: "Type 4" }).click();
  await capture("stool-selected");

  await page.getByLabel("Note", { exact: true }).fill(LONG_NOTE);
  await getButton(page, "Close").click({ position: { x: 10, y: 10 } });
  await capture("stool-discard");

  await getButton(page, "Keep editing").click();
  await getButton(page, "Save type 4").click();
  await openSheet(page, /^Type 4/);
  await capture("stool-edit");
});

test("Stool sheet with a future time", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "empty" });
  await openSheet(page, "Stool");
  await page.getByRole("button", { name: "Change time" }).click();
  await page.getByRole("textbox", { name: "Time" }).fill("23:59");
  await getButton(page, "Done").click();
  await capture("stool-future-time");
});

test("Check-in sheet and gut notes", async ({ page, openPreview, capture }) => {
  await openPreview({ scenario: "typical" });
  await openSheet(page, "Check-in");
  await tapSlider(page, "Energy", 3);
  await tapSlider(page, "Bloating", 0);
  await tapSlider(page, "Gas", 1);
  await page.getByText("How's your gut today?").scrollIntoViewIfNeeded();
  await capture("check-in");

  await page.getByLabel("Note", { exact: true }).fill("easy day, long walk");
  await getButton(page, "Save check-in").click();
  await openSheet(page, "Stool");
  await page.getByRole("radio", { name: "Type 4" }).click();
  await getButton(page, "Save type 4").click();
  await page.getByText("Gut notes").evaluate((element) => element.scrollIntoView());
  await capture("gut-notes");
});
