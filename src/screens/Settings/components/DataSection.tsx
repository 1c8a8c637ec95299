import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { ConfirmDialog } from "@/components/feedback/ConfirmDialog";
import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { ListCard } from "@/components/layout/ListCard";
import { MenuRow } from "@/components/layout/MenuRow";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { useAction } from "@/hooks/useAction";
import { useDeleteAllData } from "@/hooks/useDeleteAllData";
import { useExportCsv } from "@/hooks/useJournalFiles";

export function DataSection() {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const showError = (text: string) => showSnackbar({ text, isError: true });
  const exportCsv = useAction(useExportCsv(), {
    onError: () => showError("The export couldn't be saved. Is the phone out of space?"),
  });
  const deleteAll = useAction(useDeleteAllData(), {
    onError: () => showError("That didn't work, and nothing was deleted. Please try again."),
  });

  return (
    <>
      <SectionHeader title="Your data" />
      <ListCard>
        <MenuRow
          icon={Share}
          title="Export as CSV"
          isBusy={exportCsv.isPending}
          onPress={exportCsv.run}
        />
        <MenuRow
          icon={Archive}
          title="Back up and restore"
          onPress={() => navigation.navigate("Backup")}
        />
        <MenuRow
          icon={ShieldCheck}
          title="Privacy and food sources"
          onPress={() => navigation.navigate("About")}
        />
        <MenuRow
          icon={Trash2}
          title="Delete all data"
          isDestructive
          isBusy={deleteAll.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message={
            "Your profile and everything you've logged will be erased from this phone. " +
            "Only a backup can bring it back.\n\nThis does not cancel a Pro subscription."
          }
          confirmLabel="Delete everything"
          cancelLabel="Keep my journal"
          onConfirm={() => {
            setIsConfirming(false);
            deleteAll.run();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
