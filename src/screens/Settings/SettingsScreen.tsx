import { useScrollToTop } from "@react-navigation/native";
import Constants from "expo-constants";
import { useRef, type ComponentRef } from "react";
import { StyleSheet } from "react-native";

import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/theme/tokens";

import { CharacterSection } from "./components/CharacterSection";
import { DataSection } from "./components/DataSection";
import { ProfileCard } from "./components/ProfileCard";
import { ProSection } from "./components/ProSection";

export function SettingsScreen() {
  const scrollViewRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen isTab>
      <ScreenScrollView ref={scrollViewRef}>
        <Text variant="title" role="heading" style={styles.title}>
          Settings
        </Text>
        <ProfileCard />
        <CharacterSection />
        <ProSection />
        <DataSection />
        <Text variant="caption" color="textMuted" align="center" style={styles.version}>
          Understory {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xxs, marginBottom: SPACING.sm },
  version: { marginTop: SPACING.md },
});
