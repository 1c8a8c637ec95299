import { openNodeConnection } from "@dev/node/openNodeConnection";

/** Stands in for expo-sqlite: the real bundled catalog, or an empty database in memory. */
export const openDatabaseAsync = jest.fn(async (name) =>
  name.startsWith("catalog-")
    ? openNodeConnection("assets/catalog/catalog.db", { readOnly: true })
    : openNodeConnection(),
);
