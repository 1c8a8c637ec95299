import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Column } from "../layout/Stack";
import { Text } from "../typography/Text";

/** A validation or save error. Screen readers announce it when it appears. */
export function ErrorText({ message, align }: { message?: string; align?: "center" }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="destructive" align={align}>
      {message}
    </Text>
  );
}

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps) {
  return (
    <Column gap="xs">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
    </Column>
  );
}
