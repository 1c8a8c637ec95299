import FaceSmiling from "lucide-react-native/icons/face-slightly-smiling";
import { useState } from "react";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import type { LocalDate } from "@/domain/dates";
import { useAction } from "@/hooks/useAction";
import { useFindCheckIn } from "@/hooks/useGutRecords";

import { CheckInSheet, type CheckInTarget } from "./CheckInSheet";
import { FooterButton } from "./components/FooterButton";

export function CheckInButton({ date }: { date: LocalDate }) {
  const findCheckIn = useFindCheckIn();
  const showSnackbar = useShowSnackbar();
  const [target, setTarget] = useState<CheckInTarget | null>(null);
  const openSheet = useAction(async () => setTarget({ date, stored: await findCheckIn(date) }), {
    onError: () => showSnackbar({ text: "Your check-in didn't open. Try again.", isError: true }),
  });
  return (
    <>
      <FooterButton label="Check-in" icon={FaceSmiling} onPress={() => openSheet.run()} />
      {target && <CheckInSheet {...target} onClosed={() => setTarget(null)} />}
    </>
  );
}
