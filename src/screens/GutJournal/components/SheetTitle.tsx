import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import type { LocalDate } from "@/domain/dates";
import { formatLongDate } from "@/domain/formatDate";

const MIN_TITLE_WIDTH = 120;

interface SheetTitleProps {
  title: string;
  /** The date that the sheet saves to. */
  date: LocalDate;
  /** Shown beside the title, or under it with large text. */
  children: ReactNode;
}

export function SheetTitle({ title, date, children }: SheetTitleProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" isWrapping>
      <Column style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatLongDate(date)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
});
