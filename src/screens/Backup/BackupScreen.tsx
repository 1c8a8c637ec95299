import Share from "lucide-react-native/icons/share";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { Card } from "@/components/layout/Card";
import { Page } from "@/components/layout/Page";
import { Column, Row } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";
import { Text } from "@/components/typography/Text";
import { MAX_BACKUP_MEGABYTES, OversizedBackupError } from "@/domain/backup";
import { useAction } from "@/hooks/useAction";
import { useRecordCounts, useShareBackup } from "@/hooks/useJournalFiles";
import type { RootScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/tokens";

import { RecordTally } from "./components/RecordTally";
import { RestorePanel } from "./components/RestorePanel";

function describeBackupError(error: unknown): string {
  return error instanceof OversizedBackupError
    ? `Your journal is over a backup's ${MAX_BACKUP_MEGABYTES} MB limit. Export it as CSV instead.`
    : "The backup couldn't be saved. Is the phone out of space?";
}

export function BackupScreen({ navigation }: RootScreenProps<"Backup">) {
  const showSnackbar = useShowSnackbar();
  const { data: counts } = useRecordCounts();
  const share = useAction(useShareBackup(), {
    onError: (error) => showSnackbar({ text: describeBackupError(error), isError: true }),
  });

  return (
    <Page title="Backups">
      <Card hasTape style={styles.card}>
        <Column gap="xxs">
          <Row justify="space-between" isWrapping>
            <Text variant="heading" role="heading">
              Your journal
            </Text>
            <Annotation>only on this phone</Annotation>
          </Row>
          <Text color="textMuted">
            It&apos;s left out of your phone&apos;s cloud backup, so save a copy now and then, and
            before you change phones.
          </Text>
        </Column>
        <RecordTally counts={counts} />
        <Button
          label="Save a backup"
          icon={Share}
          isBusy={share.isPending}
          onPress={() => share.run()}
        />
        <Text variant="caption" color="textMuted" align="center">
          Anyone who has the file can read it, so keep it somewhere private.
        </Text>
      </Card>
      <RestorePanel isReplacing onRestored={() => navigation.popTo("Tabs", { screen: "Today" })} />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
