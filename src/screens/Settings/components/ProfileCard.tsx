import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Card } from "@/components/layout/Card";
import { Column, Row } from "@/components/layout/Stack";
import { describeProfile } from "@/components/profile/profileLabels";
import { Text } from "@/components/typography/Text";
import { formatGrams } from "@/domain/fiber";
import { computeDailyGoal, formatRange, getNewestPlan } from "@/domain/plan";
import { useToday } from "@/hooks/useNow";
import { useProfile } from "@/hooks/useProfile";
import { SPACING } from "@/theme/tokens";

export function ProfileCard() {
  const navigation = useNavigation();
  const { profile, plans } = useProfile();
  const plan = getNewestPlan(plans);
  const goalG = computeDailyGoal(plan, useToday());
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="subheading">{formatRange(plan)} g a day</Text>
          <Text variant="caption" color="textMuted">
            {describeProfile(profile)} · goal&nbsp;{formatGrams(goalG)}&nbsp;g
          </Text>
        </Column>
        <Button
          label="Edit profile"
          text="Edit"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("EditProfile")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: SPACING.sm },
});
