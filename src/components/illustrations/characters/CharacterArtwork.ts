import type { PathProps } from "react-native-svg";

/** Every character is drawn in a square of this side. */
export const ARTWORK_SIZE = 200;
export const GROUND_Y = 187;
export const INK = "#3B2F23";

export interface CharacterArtwork {
  /** The highest point of the body. The fill rises from `GROUND_Y` to here. */
  topY: number;
  faceY: number;
  /** Paths with `stroke: "none"` are shading, which the outline omits. */
  body: Pick<PathProps, "d" | "fill" | "stroke" | "strokeWidth" | "opacity" | "transform">[];
}
