import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";

import { Character } from "@/components/illustrations/Character";
import { LeftFern, RightFern } from "@/components/illustrations/characters/Scenery";

const SCENE_WIDTH = 266;
const SCENE_HEIGHT = 200;

/** The mushroom between two tall ferns. */
export function WelcomeScene({ height }: { height: number }) {
  const width = (height * SCENE_WIDTH) / SCENE_HEIGHT;
  return (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <G transform="translate(34 188) scale(2.05) translate(-27 -186)" opacity={0.7}>
          <LeftFern />
        </G>
        <G transform="translate(234 188) scale(2.3) translate(-176 -186)" opacity={0.8}>
          <RightFern />
        </G>
      </Svg>
      <Character id="mushroom" size={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: "center" },
});
