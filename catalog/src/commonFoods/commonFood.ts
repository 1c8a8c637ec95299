export type CommonFood = {
  /** The five-digit number of the USDA record that supplies the fiber value. */
  ndbNumber: string;
  name: string;
  /** Regional and everyday names. Plurals and misspellings are left to the ranker. */
  aliases: readonly string[];
  /**
   * Brands and similar foods for which this one is a fair estimate. Unlike an alias, such a name
   * ranks the food below every record that really has the name.
   */
  relatedNames: readonly string[];
  /** The first serving is the default. */
  servings: readonly { label: string; grams: number }[];
};

/** The compact form of a `CommonFood`. The key order of `gramsByLabel` is the serving order. */
export type CommonFoodRow = readonly [
  ndbNumber: string,
  name: string,
  gramsByLabel: Readonly<Record<string, number>>,
  aliases?: readonly string[],
  relatedNames?: readonly string[],
];

export function createCommonFood(row: CommonFoodRow): CommonFood {
  const [ndbNumber, name, gramsByLabel, aliases = [], relatedNames = []] = row;
  const servings = Object.entries(gramsByLabel).map(([label, grams]) => ({ label, grams }));
  return { ndbNumber, name, aliases, relatedNames, servings };
}
