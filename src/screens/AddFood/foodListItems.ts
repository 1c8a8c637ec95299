import type { FoodRecord } from "@/domain/savedFood";
import type { FoodSuggestions, LocalMatches, SearchScope } from "@/foods/FoodService";

/** More local matches would bury the remote ones that append below them. */
const COLLAPSED_LOCAL_COUNT = 5;
/** Leaves room for the plain food when many of the user's foods match. */
const MIN_BUNDLED_COUNT = 2;

type CardRow =
  | { kind: "food"; key: string; record: FoodRecord }
  | { kind: "showMore"; key: string; hiddenCount: number }
  | { kind: "skeleton"; key: string };

export type FoodListItem =
  | { kind: "header"; key: string; title: string }
  | (CardRow & { isFirst: boolean; isLast: boolean });

function createSection(title: string, records: FoodRecord[], lastRow?: CardRow): FoodListItem[] {
  const rows: CardRow[] = records.map((record) => ({
    kind: "food",
    key: `food:${record.food.id}`,
    record,
  }));
  if (lastRow) rows.push(lastRow);
  if (rows.length === 0) return [];
  return [
    { kind: "header", key: title, title },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

export function listSuggestionItems({ pinned, recent, starters }: FoodSuggestions): FoodListItem[] {
  const hasFewFoods = pinned.length + recent.length < COLLAPSED_LOCAL_COUNT;
  return [
    ...createSection("Pinned", pinned),
    ...createSection("Recent", recent),
    ...createSection("Easy ways to start", hasFewFoods ? starters : []),
  ];
}

function collapseLocalMatches({ userFoods, bundledFoods }: LocalMatches): LocalMatches {
  const shownUserFoods = userFoods.slice(
    0,
    COLLAPSED_LOCAL_COUNT - Math.min(bundledFoods.length, MIN_BUNDLED_COUNT),
  );
  return {
    userFoods: shownUserFoods,
    bundledFoods: bundledFoods.slice(0, COLLAPSED_LOCAL_COUNT - shownUserFoods.length),
  };
}

interface SearchResults {
  scope: SearchScope;
  local: LocalMatches;
  isExpanded: boolean;
  remote: FoodRecord[] | "loading";
}

/** Returns the local matches, then the remote ones that are not already shown. */
export function listResultItems({
  scope,
  local,
  isExpanded,
  remote,
}: SearchResults): FoodListItem[] {
  const { userFoods, bundledFoods } = isExpanded ? local : collapseLocalMatches(local);
  const shownIds = new Set([...userFoods, ...bundledFoods].map(({ food }) => food.id));
  const hiddenCount = local.userFoods.length + local.bundledFoods.length - shownIds.size;
  const showMoreRow: CardRow | undefined =
    hiddenCount > 0 ? { kind: "showMore", key: "showMore", hiddenCount } : undefined;
  const hasBundledFoods = bundledFoods.length > 0;
  const remoteTitle =
    scope === "restaurants" ? "On the menu" : shownIds.size > 0 ? "More foods" : "Foods";

  return [
    ...createSection("Your foods", userFoods, hasBundledFoods ? undefined : showMoreRow),
    ...createSection("Everyday foods", bundledFoods, hasBundledFoods ? showMoreRow : undefined),
    ...(remote === "loading"
      ? createSection(remoteTitle, [], { kind: "skeleton", key: "skeleton" })
      : createSection(
          remoteTitle,
          remote.filter(({ food }) => !shownIds.has(food.id)),
        )),
  ];
}
