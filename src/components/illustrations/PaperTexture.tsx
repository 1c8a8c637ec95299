import { Image, StyleSheet } from "react-native";

import paperTexture from "@assets/images/paper-texture.png";

export function PaperTexture() {
  return <Image aria-hidden source={paperTexture} resizeMode="cover" style={styles.texture} />;
}

const styles = StyleSheet.create({
  texture: { position: "absolute", width: "100%", height: "100%", opacity: 0.65 },
});
