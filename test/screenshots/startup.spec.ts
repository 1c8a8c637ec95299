import { expect, test } from "./fixtures";

test("Journal that does not open", async ({ page, openPreview, capture }) => {
  await openPreview({ database: "failing" });
  await expect(page.getByText("Your journal didn't open")).toBeVisible();
  await capture("startup-failure");
});
