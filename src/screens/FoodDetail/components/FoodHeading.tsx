import { Column } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";

const LONG_NAME_LENGTH = 36;

interface FoodHeadingProps {
  name: string;
  brand: string | null;
  details?: string;
}

export function FoodHeading({ name, brand, details }: FoodHeadingProps) {
  return (
    <Column gap="xxs">
      {brand !== null && (
        <Text variant="overline" color="accent">
          {brand}
        </Text>
      )}
      <Text variant={name.length > LONG_NAME_LENGTH ? "heading" : "title"} role="heading">
        {name}
      </Text>
      {details ? (
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      ) : null}
    </Column>
  );
}
