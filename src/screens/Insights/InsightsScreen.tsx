import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ComponentRef } from "react";
import { StyleSheet } from "react-native";

import { LoadError } from "@/components/feedback/LoadError";
import { SkeletonCard } from "@/components/feedback/SkeletonCard";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { FREE_PERIOD, PERIODS } from "@/domain/periods";
import { useInsights } from "@/hooks/useInsights";
import { useToday } from "@/hooks/useNow";
import { useProAccess } from "@/hooks/useProAccess";
import { SPACING } from "@/theme/tokens";

import { PatternsCard } from "./components/PatternsCard";
import { PeriodReport } from "./components/PeriodReport";
import { useChosenPeriod } from "./hooks/useChosenPeriod";
import { formatPeriodRange, PERIOD_LABELS } from "./insightLabels";

export function InsightsScreen() {
  const scrollViewRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  useScrollToTop(scrollViewRef);
  const today = useToday();
  const { isPro } = useProAccess();
  const { period, choosePeriod } = useChosenPeriod();
  const { insights, patterns, isError, refetch } = useInsights(period, today);
  const rangeText = insights && formatPeriodRange(insights.period, insights.current);
  const periodOptions = PERIODS.map((value) => ({
    value,
    label: PERIOD_LABELS[value],
    isLocked: !isPro && value !== FREE_PERIOD,
  }));

  return (
    <Screen isTab>
      <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <Row justify="space-between" isWrapping>
          <Text variant="title" role="heading">
            Insights
          </Text>
          {rangeText !== null && <Annotation>{rangeText}</Annotation>}
        </Row>
        <SegmentedControl
          label="Period"
          options={periodOptions}
          value={period ?? FREE_PERIOD}
          onChange={choosePeriod}
        />
        {isError && <LoadError onRetry={refetch} />}
        {!isError && !insights && <SkeletonCard />}
        {!isError && insights && (
          <>
            <PeriodReport key={insights.period} insights={insights} />
            <PatternsCard patterns={patterns} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
