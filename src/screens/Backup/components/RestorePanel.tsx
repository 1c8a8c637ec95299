import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FileX from "lucide-react-native/icons/file-x";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { readBackupFile, type BackupOutcome } from "@/domain/backup";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";

import { describeBackupProblem } from "../describeBackupProblem";

import { BackupPreview, type RestoreOptions } from "./BackupPreview";

/**
 * Picks a file, then shows what it holds or why it cannot be restored. The result is not a
 * dialog, because iOS cannot present one while the file picker is closing.
 */
export function RestorePanel(options: RestoreOptions) {
  const { files } = useServices();
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);

  function showOutcome(result: BackupOutcome) {
    setOutcome(result);
    AccessibilityInfo.announceForAccessibility(
      "backup" in result ? "Ready to restore" : describeBackupProblem(result.problem).title,
    );
  }

  const pick = useAction(
    async () => {
      const file = await files.pickFile();
      if (file) showOutcome(await readBackupFile(file));
    },
    { onError: () => showOutcome({ problem: { kind: "unreadable" } }) },
  );
  const pickProps = { isBusy: pick.isPending, onPress: () => pick.run() };

  if (outcome === null) {
    return (
      <EmptyState
        icon={ArchiveRestore}
        title="Bring a journal back"
        message="Choose a backup file. You'll see what it holds before anything changes."
      >
        <Button
          label="Choose a backup file"
          variant={options.isReplacing ? "secondary" : "primary"}
          {...pickProps}
        />
      </EmptyState>
    );
  }
  if ("backup" in outcome) {
    return (
      <BackupPreview backup={outcome.backup} {...options}>
        <Button label="Choose another file" variant="plain" size="small" {...pickProps} />
      </BackupPreview>
    );
  }
  const { title, message } = describeBackupProblem(outcome.problem);
  return (
    <EmptyState
      icon={FileX}
      tone="accent"
      title={title}
      message={`${message} Nothing was changed.`}
    >
      <Button label="Choose another file" variant="secondary" {...pickProps} />
    </EmptyState>
  );
}
