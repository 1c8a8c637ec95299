import Toilet from "lucide-react-native/icons/toilet";
import { useState } from "react";

import type { LocalDate } from "@/domain/dates";

import { FooterButton } from "./components/FooterButton";
import { StoolSheet } from "./StoolSheet";

export function StoolButton({ date }: { date: LocalDate }) {
  // An open sheet keeps its date when `date` changes at midnight.
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  return (
    <>
      <FooterButton label="Stool" icon={Toilet} onPress={() => setSheetDate(date)} />
      {sheetDate !== null && (
        <StoolSheet date={sheetDate} stored={null} onClosed={() => setSheetDate(null)} />
      )}
    </>
  );
}
