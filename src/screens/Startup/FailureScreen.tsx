import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Character } from "@/components/illustrations/Character";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/theme/tokens";

const FAILURES = {
  storage: {
    title: "Your journal didn't open",
    message: "This can happen when the phone is out of space. Free some up, then try again.",
  },
  newerJournal: {
    title: "Time for an update",
    message: "Your journal was saved by a newer Understory. Update the app to open it.",
  },
  render: {
    title: "Something went wrong",
    message: "That was our mistake, not yours. Trying again reopens your journal.",
  },
};

interface FailureScreenProps {
  kind: keyof typeof FAILURES;
  onRetry(): void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen footer={<Button label="Try again" onPress={() => onRetry()} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Character id="mushroom" size={180} fill={0} />
        <Text variant="title" role="heading" align="center">
          {FAILURES[kind].title}
        </Text>
        <Text color="textMuted" align="center">
          {FAILURES[kind].message}
        </Text>
        <Annotation color="primary">nothing has been deleted</Annotation>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", gap: SPACING.sm },
});
