import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import type { CharacterId } from "@/domain/profile";

import { ARTWORK_SIZE, GROUND_Y, INK, type CharacterArtwork } from "./characters/CharacterArtwork";
import { Face } from "./characters/Face";
import { MUSHROOM } from "./characters/mushroom";
import { PUMPKIN } from "./characters/pumpkin";
import { Grass, Ground } from "./characters/Scenery";
import { TREE } from "./characters/tree";
import { TULIP } from "./characters/tulip";

const ARTWORK: Record<CharacterId, CharacterArtwork> = {
  mushroom: MUSHROOM,
  tulip: TULIP,
  pumpkin: PUMPKIN,
  tree: TREE,
};

export const CHARACTER_NAMES: Record<CharacterId, string> = {
  mushroom: "Mushroom",
  tulip: "Tulip",
  pumpkin: "Pumpkin",
  tree: "Tree",
};

export const FILL_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

const BODY_STROKE = { strokeWidth: 2.1, strokeLinejoin: "round", strokeLinecap: "round" } as const;

function Layer({ size, children }: { size: number; children: ReactNode }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}
      style={styles.layer}
    >
      {children}
    </Svg>
  );
}

function OutlinedBody({ artwork }: { artwork: CharacterArtwork }) {
  const strokedPaths = artwork.body.filter((path) => path.stroke !== "none");
  return (
    <G stroke="#8C7B63" {...BODY_STROKE}>
      {strokedPaths.map((path) => (
        <Path
          key={path.d}
          {...path}
          stroke="#8C7B63"
          fill={path.fill === "none" ? "none" : "#FBF5E6"}
        />
      ))}
    </G>
  );
}

function ColoredBody({ artwork }: { artwork: CharacterArtwork }) {
  return (
    <G stroke={INK} {...BODY_STROKE}>
      {artwork.body.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </G>
  );
}

interface CharacterProps {
  id: CharacterId;
  size: number;
  /** From 0 to 1. */
  fill?: number;
}

/** Decorative: a caller that shows progress with it supplies the text equivalent. */
export function Character({ id, size, fill = 1 }: CharacterProps) {
  const artwork = ARTWORK[id];
  const shownFill = useSharedValue(fill);
  useEffect(() => shownFill.set(withTiming(fill, FILL_TIMING)), [fill, shownFill]);

  const scale = size / ARTWORK_SIZE;
  const groundHeight = (ARTWORK_SIZE - GROUND_Y) * scale;
  const bodyHeight = (GROUND_Y - artwork.topY) * scale;
  // An animated SVG clip path does not repaint on Android, so a clipping view reveals the color.
  const revealStyle = useAnimatedStyle(() => ({
    height: shownFill.get() === 0 ? 0 : groundHeight + shownFill.get() * bodyHeight,
  }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Layer size={size}>
        <Ground />
        <OutlinedBody artwork={artwork} />
      </Layer>
      <Animated.View style={[styles.reveal, revealStyle]}>
        <Layer size={size}>
          <ColoredBody artwork={artwork} />
        </Layer>
      </Animated.View>
      <Layer size={size}>
        <Face fill={fill} y={artwork.faceY} />
        <Grass />
      </Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", bottom: 0, left: 0 },
  reveal: { position: "absolute", bottom: 0, left: 0, right: 0, overflow: "hidden" },
});
