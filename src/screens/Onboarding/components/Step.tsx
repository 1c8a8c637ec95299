import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

const STEP_NUMBERS = [1, 2, 3, 4] as const;

interface StepProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  title: string;
  subtitle?: string;
  footer: ReactNode;
  children: ReactNode;
}

function StepHeader({ stepNumber }: Pick<StepProps, "stepNumber">) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="plain"
        style={styles.backButton}
        onPress={() => navigation.goBack()}
      />
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        gap="xs"
        isFlexible
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
      </Row>
    </Row>
  );
}

/** The frame of each step after the welcome: progress, a title and the main button. */
export function Step({ stepNumber, title, subtitle, footer, children }: StepProps) {
  const styles = useStyles();
  return (
    <Screen header={<StepHeader stepNumber={stepNumber} />} footer={footer}>
      <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Column gap="xxs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text color="textMuted">{subtitle}</Text>}
        </Column>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  backButton: { marginLeft: -SPACING.sm },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.round, backgroundColor: colors.surfaceMuted },
  reached: { backgroundColor: colors.primary },
  content: { gap: SPACING.lg, paddingTop: SPACING.xs },
}));
