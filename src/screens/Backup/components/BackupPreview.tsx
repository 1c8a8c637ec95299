import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ConfirmDialog } from "@/components/feedback/ConfirmDialog";
import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { Card } from "@/components/layout/Card";
import { Column } from "@/components/layout/Stack";
import { describeProfile } from "@/components/profile/profileLabels";
import { Text } from "@/components/typography/Text";
import { countBackupRecords, type Backup } from "@/domain/backup";
import { toLocalDate } from "@/domain/dates";
import { formatDateWithYear } from "@/domain/formatDate";
import { useAction } from "@/hooks/useAction";
import { useRestoreBackup } from "@/hooks/useJournalFiles";
import { SPACING } from "@/theme/tokens";

import { RecordTally } from "./RecordTally";

const RESTORE_FAILED_MESSAGE = "The restore didn't finish, so nothing changed. Please try again.";

export interface RestoreOptions {
  /** The phone already has a journal, so the user confirms that it is replaced. */
  isReplacing?: boolean;
  onRestored?(): void;
}

interface BackupPreviewProps extends RestoreOptions {
  backup: Backup;
  /** Shown under the restore button. */
  children: ReactNode;
}

/** Shows what a valid backup holds, and restores it. */
export function BackupPreview({ backup, isReplacing, onRestored, children }: BackupPreviewProps) {
  const showSnackbar = useShowSnackbar();
  const restoreBackup = useRestoreBackup();
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useAction(() => restoreBackup(backup).then(onRestored), {
    isSingleUse: true,
    onError: () => showSnackbar({ text: RESTORE_FAILED_MESSAGE, isError: true }),
  });
  const savedOn = formatDateWithYear(toLocalDate(new Date(backup.createdAt)));

  return (
    <Card hasTape style={styles.card}>
      <Column>
        <Text variant="overline" color="primary">
          Ready to restore
        </Text>
        <Text variant="heading" role="heading">
          Backup of {savedOn}
        </Text>
        <Text color="textMuted">{backup.tables.profile.map(describeProfile)}</Text>
      </Column>
      <RecordTally counts={countBackupRecords(backup)} />
      <Column gap="xxs">
        <Button
          label="Restore this backup"
          isBusy={restore.isPending}
          onPress={() => (isReplacing ? setIsConfirming(true) : restore.run())}
        />
        {children}
      </Column>
      {isConfirming && (
        <ConfirmDialog
          title="Replace your journal?"
          message={`Everything on this phone will be replaced by the backup of ${savedOn}. Whatever isn't in that backup will be lost.`}
          confirmLabel="Replace my journal"
          onConfirm={() => {
            setIsConfirming(false);
            restore.run();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
