import type { Food } from "@understory/catalog";

/**
 * Remote food lookup. A method rejects when the lookup fails or `signal` aborts it.
 * The caller owns the timeout.
 */
export interface FoodSource {
  search(query: string, signal?: AbortSignal): Promise<Food[]>;
  /** Resolves to `null` when no product has `code`. */
  byBarcode(code: string, signal?: AbortSignal): Promise<Food | null>;
  restaurants(query: string, signal?: AbortSignal): Promise<Food[]>;
}
