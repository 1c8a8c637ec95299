import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { Button, Modal, Platform, StyleSheet } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import type { DevEnvironment } from "../menu/createDevEnvironment";
import { DevMenu } from "../menu/DevMenu";

/** Opens from the development build's own menu, which a shake of the phone shows. */
export function DevMenuModal({ environment }: { environment: DevEnvironment }) {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: "Understory developer menu", callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, []);

  if (!isOpen) return null;

  const content = (
    <SafeAreaProvider>
      <SafeAreaView style={styles.page}>
        <DevMenu environment={environment} />
        <Button title="Close" color="#4A6738" onPress={() => setIsOpen(false)} />
      </SafeAreaView>
    </SafeAreaProvider>
  );
  // iOS cannot present a modal from the root while the app presents one, such as Add Food.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return <Modal onRequestClose={() => setIsOpen(false)}>{content}</Modal>;
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: "#FFFAEF" } });
