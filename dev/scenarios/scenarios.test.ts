import { readHistories } from "@/db/repositories/history";
import { findPatterns } from "@/domain/patterns";
import { NOW, TODAY } from "@test/helpers/builders";
import { openCatalogConnection } from "@test/helpers/databases";

import { openNodeConnection } from "../node/openNodeConnection";

import { applyScenario } from ".";
import { FOOD_IDS } from "./menu";

async function openScenario(name) {
  const connection = openNodeConnection();
  await applyScenario(connection, openCatalogConnection(), name, NOW);
  return connection;
}

it("makes oats and onion rings the steady clues of the typical journal", async () => {
  const request = { period: "week", today: TODAY, hasPatterns: true };
  const { patternHistory } = await readHistories(await openScenario("typical"), request);

  const { betterClues, worseClues } = findPatterns(patternHistory);

  expect([...betterClues, ...worseClues].filter((clue) => clue.isSignificant)).toMatchObject([
    { food: { foodId: FOOD_IDS.oats } },
    { food: { foodId: FOOD_IDS.onionRings } },
  ]);
});

it("holds about 20,000 entries in five years", async () => {
  const connection = await openScenario("five-years");

  const [{ count }] = await connection.getAllAsync("SELECT count(*) AS count FROM entries", []);

  expect(Math.round(count / 1000)).toBe(20);
});
