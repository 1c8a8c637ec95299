import CloudOff from "lucide-react-native/icons/cloud-off";

import { Button } from "@/components/buttons/Button";
import { Icon } from "@/components/illustrations/Icon";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

interface StoreUnreachableProps {
  isRetrying: boolean;
  onRetry(): void;
}

export function StoreUnreachable({ isRetrying, onRetry }: StoreUnreachableProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.notice}>
      <Row role="alert" gap="sm">
        <Icon icon={CloudOff} color="accent" size={22} />
        <Column isFlexible>
          <Text weight="bold">The store can&apos;t be reached</Text>
          <Text variant="caption" color="textMuted">
            Your journal still works as usual.
          </Text>
        </Column>
      </Row>
      <Button size="small" label="Try again" isBusy={isRetrying} onPress={onRetry} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentContainer,
  },
}));
