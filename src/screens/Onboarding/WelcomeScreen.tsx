import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sprout from "lucide-react-native/icons/sprout";
import Wheat from "lucide-react-native/icons/wheat";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconBadge } from "@/components/illustrations/IconBadge";
import { WavyDivider } from "@/components/layout/Divider";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/theme/tokens";

import { WelcomeScene } from "./components/WelcomeScene";
import type { OnboardingScreenProps } from "./routes";

const PROMISES = [
  { icon: Wheat, text: "Just fiber. No calories, no macros." },
  { icon: Sprout, text: "A goal that grows at your pace." },
  { icon: ShieldCheck, text: "No account. It stays on your phone." },
];

/** Below this window height, the drawing and the gaps shrink so that the promises stay in view. */
const TALL_WINDOW_HEIGHT = 740;

export function WelcomeScreen({ navigation }: OnboardingScreenProps<"Welcome">) {
  const { width, height } = useWindowDimensions();
  const isTall = height >= TALL_WINDOW_HEIGHT;
  return (
    <Screen
      footer={
        <Column>
          <Button label="Find my fiber range" onPress={() => navigation.navigate("Personal")} />
          <Button
            label="Restore a backup"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate("Restore")}
          />
        </Column>
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Column gap={isTall ? "md" : "xs"}>
          <Column align="center">
            <WelcomeScene height={isTall ? Math.min(width * 0.68, 300) : height * 0.25} />
            <Text variant="display" role="heading" numberOfLines={1} adjustsFontSizeToFit>
              Understory
            </Text>
            <Annotation align="center">a field journal for your gut</Annotation>
          </Column>
          <WavyDivider />
          <Column gap={isTall ? "sm" : "xs"} style={isTall && styles.indented}>
            {PROMISES.map(({ icon, text }) => (
              <Row key={text} gap="sm">
                <IconBadge icon={icon} size={isTall ? 36 : 28} />
                <Text variant={isTall ? "body" : "label"} style={styles.promise}>
                  {text}
                </Text>
              </Row>
            ))}
          </Column>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  indented: { paddingHorizontal: SPACING.xs },
  promise: { flex: 1 },
});
