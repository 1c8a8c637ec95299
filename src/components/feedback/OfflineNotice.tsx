import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

import { Button } from "../buttons/Button";
import { Icon } from "../illustrations/Icon";
import { Column, Row } from "../layout/Stack";
import { Text } from "../typography/Text";

const TITLE = "You're offline — try manual entry";

interface OfflineNoticeProps {
  isRetrying?: boolean;
  onManualEntry(): void;
  onRetry(): void;
}

export function OfflineNotice({ isRetrying, onManualEntry, onRetry }: OfflineNoticeProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  useEffect(() => AccessibilityInfo.announceForAccessibility(TITLE), []);
  return (
    <View style={styles.notice}>
      <Row gap="sm">
        {!isCompact && <Icon icon={CloudOff} color="accent" size={24} />}
        <Column isFlexible>
          <Text weight="bold" maxFontSizeMultiplier={1.4}>
            {TITLE}
          </Text>
          {!isCompact && (
            <Text variant="caption" color="textMuted">
              Foods on this phone still work.
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="xs" align="stretch">
        <Button size="small" label="Manual entry" onPress={onManualEntry} style={styles.button} />
        <Button
          size="small"
          variant="secondary"
          label="Retry"
          isBusy={isRetrying}
          onPress={onRetry}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentContainer,
  },
  button: { flex: 1 },
}));
