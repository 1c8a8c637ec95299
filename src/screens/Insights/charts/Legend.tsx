import type { ReactNode } from "react";
import Svg from "react-native-svg";

import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";

/** Each `symbol` is an SVG element in a box of 16 by 12. */
export function Legend({ items }: { items: readonly { label: string; symbol: ReactNode }[] }) {
  return (
    <Row aria-hidden isWrapping justify="center" style={{ columnGap: 14 }}>
      {items.map(({ label, symbol }) => (
        <Row key={label} gap="xxs">
          <Svg width={16} height={12}>
            {symbol}
          </Svg>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
