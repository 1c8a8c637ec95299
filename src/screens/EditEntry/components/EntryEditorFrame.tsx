import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { SlotField } from "@/components/food/SlotField";
import { FormScrollView } from "@/components/layout/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { reviseEntry, type Entry } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import { useAction } from "@/hooks/useAction";
import { useDeleteEntry, useSaveEntry } from "@/hooks/useEntries";
import { useConfirmDiscard } from "@/navigation/useConfirmDiscard";

interface EntryEditorFrameProps {
  entry: Entry;
  hasChanges: boolean;
  /** Validates the fields, and calls `onValid` with the portion when they are valid. */
  onSubmit(onValid: (portion: Portion) => void): void;
  /** Shown beside the delete button. */
  headerAction?: ReactNode;
  /** Shown below the slot. */
  lastRow?: ReactNode;
  children: ReactNode;
}

/** What every entry editor has: the slot, saving and deleting. */
export function EntryEditorFrame({
  entry,
  hasChanges,
  onSubmit,
  headerAction,
  lastRow,
  children,
}: EntryEditorFrameProps) {
  const navigation = useNavigation();
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  const [slot, setSlot] = useState(entry.slot);
  const { allowExit, discardDialog } = useConfirmDiscard(hasChanges || slot !== entry.slot);

  const { run: writeAndClose } = useAction(
    async (write: () => Promise<void>) => {
      await write();
      allowExit();
      navigation.goBack();
    },
    { isSingleUse: true },
  );
  const savePortion = (portion: Portion) =>
    writeAndClose(() => saveEntry(reviseEntry(entry, { ...portion, slot })));

  const actions = (
    <>
      {headerAction}
      <IconButton
        icon={Trash}
        label="Delete entry"
        onPress={() => writeAndClose(() => deleteEntry(entry))}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader exit="close" onExit={navigation.goBack} trailing={actions} />}
      footer={<Button label="Save changes" onPress={() => onSubmit(savePortion)} />}
    >
      <FormScrollView>
        {children}
        <SlotField slot={slot} onChange={setSlot} />
        {lastRow}
      </FormScrollView>
      {discardDialog}
    </Screen>
  );
}
