import { useState } from "react";
import { View } from "react-native";

import { LoadError } from "@/components/feedback/LoadError";
import { ListCard } from "@/components/layout/ListCard";
import { SectionHeader } from "@/components/layout/SectionHeader";
import type { LocalDate } from "@/domain/dates";
import type { CheckIn, StoolLog } from "@/domain/gutRecords";
import { useGutRecords } from "@/hooks/useGutRecords";

import { CheckInSheet } from "./CheckInSheet";
import { CheckInRow, StoolRow } from "./components/GutRows";
import { StoolSheet } from "./StoolSheet";

/** The stools and the check-in of `date`. It shows nothing when there are none. */
export function GutNotes({ date }: { date: LocalDate }) {
  const { data, isError, refetch } = useGutRecords(date);
  const { stoolLogs = [], checkIn = null } = data ?? {};
  const [editedStool, setEditedStool] = useState<StoolLog | null>(null);
  const [editedCheckIn, setEditedCheckIn] = useState<CheckIn | null>(null);

  // The sheets are outside the list, because a sheet outlives the row that it deletes.
  return (
    <>
      {isError && <LoadError onRetry={refetch} />}
      {(stoolLogs.length > 0 || checkIn) && (
        <View>
          <SectionHeader title="Gut notes" />
          <ListCard key={date}>
            {stoolLogs.map((stoolLog) => (
              <StoolRow
                key={stoolLog.id}
                stoolLog={stoolLog}
                onPress={() => setEditedStool(stoolLog)}
              />
            ))}
            {checkIn && <CheckInRow checkIn={checkIn} onPress={() => setEditedCheckIn(checkIn)} />}
          </ListCard>
        </View>
      )}
      {editedStool && (
        <StoolSheet
          date={editedStool.date}
          stored={editedStool}
          onClosed={() => setEditedStool(null)}
        />
      )}
      {editedCheckIn && (
        <CheckInSheet
          date={editedCheckIn.date}
          stored={editedCheckIn}
          onClosed={() => setEditedCheckIn(null)}
        />
      )}
    </>
  );
}
