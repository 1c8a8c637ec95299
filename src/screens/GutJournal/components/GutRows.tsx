import ChevronRight from "lucide-react-native/icons/chevron-right";
import FaceFrowning from "lucide-react-native/icons/face-slightly-frowning";
import FaceNeutral from "lucide-react-native/icons/face-neutral";
import FaceSmiling from "lucide-react-native/icons/face-slightly-smiling";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BristolDrawing } from "@/components/illustrations/BristolDrawing";
import { Icon } from "@/components/illustrations/Icon";
import { ListRow } from "@/components/layout/ListRow";
import { getDeleteActionProps, SwipeToDelete } from "@/components/layout/SwipeToDelete";
import { Text } from "@/components/typography/Text";
import {
  computeComfortScore,
  rateComfortScore,
  type CheckIn,
  type StoolLog,
} from "@/domain/gutRecords";
import { formatStoolTime } from "@/domain/stoolTime";
import { useAction } from "@/hooks/useAction";
import { useCheckInWrites, useStoolLogWrites } from "@/hooks/useGutRecords";

import { BRISTOL_DESCRIPTIONS, describeLevels } from "../gutLabels";

const PICTURE_WIDTH = 48;
const RATING_ICONS = { good: FaceSmiling, neutral: FaceNeutral, bad: FaceFrowning };

interface GutRowProps {
  title: string;
  detail: string | null;
  note: string | null;
  picture: ReactNode;
  onPress(): void;
  onDelete(): Promise<void>;
}

function GutRow({ title, detail, note, picture, onPress, onDelete }: GutRowProps) {
  const deletion = useAction(onDelete);
  const deleteRecord = () => deletion.run();
  const handwrittenNote = note !== null && (
    <Text variant="annotation" color="accent" style={styles.note}>
      {detail === null ? "" : "  "}
      {note}{" "}
    </Text>
  );
  return (
    <SwipeToDelete onDelete={deleteRecord}>
      <ListRow
        label={[title, detail, note].filter(Boolean).join(", ")}
        title={title}
        subtitle={
          <>
            {detail}
            {handwrittenNote}
          </>
        }
        leading={<View style={styles.picture}>{picture}</View>}
        trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
        onPress={onPress}
        {...getDeleteActionProps(deleteRecord)}
      />
    </SwipeToDelete>
  );
}

export function StoolRow({ stoolLog, onPress }: { stoolLog: StoolLog; onPress(): void }) {
  const { remove } = useStoolLogWrites();
  const { bristolType, note } = stoolLog;
  return (
    <GutRow
      title={`Type ${bristolType} · ${BRISTOL_DESCRIPTIONS[bristolType].toLowerCase()}`}
      detail={formatStoolTime(stoolLog)}
      note={note}
      picture={<BristolDrawing type={bristolType} width={PICTURE_WIDTH} />}
      onPress={onPress}
      onDelete={() => remove(stoolLog)}
    />
  );
}

export function CheckInRow({ checkIn, onPress }: { checkIn: CheckIn; onPress(): void }) {
  const { remove } = useCheckInWrites();
  const score = computeComfortScore(checkIn);
  return (
    <GutRow
      title={`Comfort ${score}`}
      detail={checkIn.note === null ? describeLevels(checkIn) : null}
      note={checkIn.note}
      picture={<Icon icon={RATING_ICONS[rateComfortScore(score)]} color="chartComfort" size={28} />}
      onPress={onPress}
      onDelete={() => remove(checkIn)}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_WIDTH, alignItems: "center" },
  note: { fontSize: 19, lineHeight: 21 },
});
