import { screen } from "@testing-library/react-native";

import { TABLE_NAMES } from "@/db/schemas/tables";
import { deleteAllData, renderSettings } from "@test/helpers/settings";

async function listEmptyTables(app) {
  const tables = await Promise.all(TABLE_NAMES.map(app.readTable));
  return TABLE_NAMES.filter((_, index) => tables[index].length === 0);
}

it("empties every table and returns to Onboarding", async () => {
  const app = await renderSettings({ scenario: "typical", entitlement: "pro" });
  expect(await listEmptyTables(app)).toEqual([]);

  await deleteAllData();

  expect(screen.getByRole("button", { name: "Find my fiber range" })).toBeOnTheScreen();
  expect(await listEmptyTables(app)).toEqual(TABLE_NAMES);
});
