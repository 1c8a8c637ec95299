import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, type TextInputProps } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { ErrorText } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { useCloseSheet, useGuardSheet } from "@/components/layout/Sheet";
import { Row } from "@/components/layout/Stack";
import { MAX_NOTE_LENGTH, normalizeNote } from "@/domain/gutRecords";
import { SAVE_FAILED_MESSAGE, useAction } from "@/hooks/useAction";
import { useIsCompact } from "@/theme/useIsCompact";

/** A long note scrolls inside the field, so that Save stays above the keyboard on a small phone. */
function NoteInput({ style, ...props }: TextInputProps) {
  return <BottomSheetTextInput {...props} style={[style, styles.noteInput]} />;
}

interface RecordFooterProps {
  storedNote: string | null;
  saveLabel: string;
  isSaveDisabled?: boolean;
  deleteLabel: string;
  onSave(note: string | null): Promise<void>;
  /** `null` for a record that is not stored yet. */
  onDelete: (() => Promise<void>) | null;
}

/** The note and the buttons of a gut record's sheet. A successful write closes the sheet. */
export function RecordFooter({
  storedNote,
  saveLabel,
  isSaveDisabled = false,
  deleteLabel,
  onSave,
  onDelete,
}: RecordFooterProps) {
  const isCompact = useIsCompact();
  const closeSheet = useCloseSheet();
  const [noteText, setNoteText] = useState(storedNote ?? "");
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const note = normalizeNote(noteText);
  useGuardSheet(note !== null && note !== storedNote);

  const write = useAction(
    async (task: () => Promise<void>) => {
      setHasWriteFailed(false);
      await task();
      closeSheet();
    },
    { isSingleUse: true, onError: () => setHasWriteFailed(true) },
  );

  return (
    <>
      <TextField
        Input={NoteInput}
        label="Note"
        placeholder={isCompact ? "Add a note" : "Add a note (optional)"}
        icon={PencilLine}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={noteText}
        onChangeText={setNoteText}
      />
      <ErrorText message={hasWriteFailed ? SAVE_FAILED_MESSAGE : undefined} align="center" />
      <Row gap="xs">
        {onDelete && (
          <IconButton
            icon={Trash}
            label={deleteLabel}
            color="destructive"
            onPress={() => write.run(onDelete)}
            style={styles.deleteButton}
          />
        )}
        <Button
          label={saveLabel}
          disabled={isSaveDisabled}
          isBusy={write.isPending}
          onPress={() => write.run(() => onSave(note))}
          style={styles.saveButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  noteInput: { maxHeight: 96 },
  deleteButton: { width: 52, height: 52 },
  saveButton: { flex: 1 },
});
