import { Button } from "../buttons/Button";
import { Dialog } from "../layout/Dialog";
import { Text } from "../typography/Text";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that loses something. It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text color="textMuted">{message}</Text>
      <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
    </Dialog>
  );
}
